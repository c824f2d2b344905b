import { POSTURES, type Box, type PostureClass, type Species } from '@/pipeline/types';
import type { Models } from '@/pipeline/vision/models';

export interface ScenePet {
  /** In the model frame's pixels. */
  box: Box;
  species: Species;
  posture: PostureClass;
}

/** Models that see whatever `scene.pets` holds, for testing the rules around the real ones. */
export function sceneModels() {
  const scene = { pets: [] as ScenePet[], detections: 0 };
  let looked: ScenePet | undefined;
  const dogLogit = (pet: ScenePet) => (pet.species === 'dog' ? 4 : -4);
  const models: Models = {
    detector() {
      scene.detections++;
      const rows = new Float32Array(36).fill(-9);
      scene.pets.forEach((pet, index) => {
        const { x, y, w, h } = pet.box;
        rows.set([1, dogLogit(pet), x, y, x + w, y + h], index * 6);
      });
      return Promise.resolve(rows);
    },
    keypoints([, [x, y, side]]) {
      looked = scene.pets.find(
        ({ box }) => x > box.x && x < box.x + box.w && y > box.y && y < box.y + box.h,
      );
      const values = new Float32Array(74);
      const box = looked?.box ?? { x, y, w: 1, h: 1 };
      const corners = [box.x - x, box.y - y, box.x + box.w - x, box.y + box.h - y];
      values.set(
        corners.map((offset) => (2 * offset) / side),
        40,
      );
      values.set(looked ? [8, dogLogit(looked)] : [-20, 0], 64);
      return Promise.resolve(values);
    },
    posture: () =>
      Promise.resolve(
        Float32Array.from(POSTURES, (name) => Number(name === (looked?.posture ?? 'unknown'))),
      ),
  };
  return { scene, models };
}
