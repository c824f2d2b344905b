import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import CanvasKitInit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

import { KEYPOINT_NAMES, type KeypointName, type PoseFrame } from '@/pipeline/types';
import { letterboxOf } from '@/pipeline/vision/letterbox';
import { FRAME_SIDE, type ModelFrame } from '@/pipeline/vision/models';
import { BONES } from '@/pipeline/vision/skeleton';

import { decodeFrames } from '../node/frames';
import { readPosture, type Reading } from './readings';

export interface Mistake {
  name: string;
  file: string;
  label: string;
  reading: Reading;
}

const COLUMNS = 6;
const ROWS = 4;
const SCALE = 0.5;
const FONT = require.resolve('@expo-google-fonts/oswald/400Regular/Oswald_400Regular.ttf');

async function frameAt(file: string, t: number): Promise<ModelFrame> {
  for await (const frame of decodeFrames(file)) if (frame.t >= t) return frame;
  throw new Error(`${file} ends before ${t} ms`);
}

function drawFrame(kit: CanvasKit, canvas: Canvas, { rgb }: ModelFrame): void {
  const rgba = new Uint8Array(FRAME_SIDE * FRAME_SIDE * 4).map((_, i) =>
    i % 4 === 3 ? 255 : rgb[i - (i >> 2)],
  );
  const format = {
    alphaType: kit.AlphaType.Opaque,
    colorType: kit.ColorType.RGBA_8888,
    colorSpace: kit.ColorSpace.SRGB,
  };
  canvas.drawImage(
    kit.MakeImage({ width: FRAME_SIDE, height: FRAME_SIDE, ...format }, rgba, FRAME_SIDE * 4)!,
    0,
    0,
  );
}

function drawSkeleton(
  kit: CanvasKit,
  canvas: Canvas,
  { picture }: ModelFrame,
  pose: PoseFrame,
): void {
  const { x, y, w, h } = letterboxOf(picture);
  const point = (name: KeypointName): PoseFrame['keypoints'][number] =>
    pose.keypoints[KEYPOINT_NAMES.indexOf(name)];
  const paint = new kit.Paint();
  paint.setStrokeWidth(4);
  for (const [from, to] of BONES.map((bone) => bone.map(point))) {
    paint.setColor(kit.Color(0, 255, 120, Math.max(0.25, Math.min(from.score, to.score))));
    canvas.drawLine(x + from.x * w, y + from.y * h, x + to.x * w, y + to.y * h, paint);
  }
}

/** Writes a PNG of the first mistakes that fit, each with its skeleton, label and reading. */
export async function writeContactSheet(file: string, mistakes: Mistake[]): Promise<void> {
  const kit = await CanvasKitInit();
  const surface = kit.MakeSurface(COLUMNS * FRAME_SIDE * SCALE, ROWS * FRAME_SIDE * SCALE)!;
  const canvas = surface.getCanvas();
  const font = new kit.Font(
    kit.Typeface.MakeTypefaceFromData(new Uint8Array(readFileSync(FONT)).buffer),
    30,
  );
  const [black, white] = [new kit.Paint(), new kit.Paint()];
  white.setColor(kit.WHITE);
  canvas.scale(SCALE, SCALE);
  for (const [index, mistake] of mistakes.slice(0, COLUMNS * ROWS).entries()) {
    const { name, label, reading } = mistake;
    const frame = await frameAt(mistake.file, reading.t);
    canvas.save();
    canvas.translate((index % COLUMNS) * FRAME_SIDE, Math.floor(index / COLUMNS) * FRAME_SIDE);
    drawFrame(kit, canvas, frame);
    if (reading.pose) drawSkeleton(kit, canvas, frame, reading.pose);
    canvas.drawRect4f(0, 0, FRAME_SIDE, 76, black);
    canvas.drawText(name, 8, 30, white, font);
    const read = reading.pose
      ? `${reading.pose.species}, ${readPosture(reading) ?? 'no posture'}`
      : 'no pet';
    canvas.drawText(`${label}, read as ${read}`, 8, 66, white, font);
    canvas.restore();
  }
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, surface.makeImageSnapshot().encodeToBytes()!);
  console.log(`Worst cases: ${file}`);
}
