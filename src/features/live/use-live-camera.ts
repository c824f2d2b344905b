import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import type { Sample, Size } from '@/pipeline/types';
import { onCameraPermissionChange } from '@/platform/camera/permissions';
import type { Camera, Facing } from '@/platform/camera/types';

import { useIsOnScreen } from './use-is-on-screen';
import { type LiveProblem, watchCamera } from './watch-camera';

export interface LiveCamera {
  isOnScreen: boolean;
  /** Null while it opens, and after it has failed. */
  camera: Camera | null;
  /** Null until the first frame has been read. */
  picture: Size | null;
  problem: LiveProblem | null;
  zoom: number;
  zoomTo: (factor: number) => void;
  flip: () => void;
  retry: () => void;
}

/** Runs the camera while the screen shows, and passes on what is read in its frames. */
export function useLiveCamera(onSample: (sample: Sample, picture: Size) => void): LiveCamera {
  const isOnScreen = useIsOnScreen();
  const [facing, flip] = useReducer((was: Facing) => (was === 'back' ? 'front' : 'back'), 'back');
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [picture, setPicture] = useState<Size | null>(null);
  const [problem, setProblem] = useState<LiveProblem | null>(null);
  const [zoom, setZoom] = useState(1);

  const takeSample = useEffectEvent((sample: Sample, size: Size) => {
    if (size.width !== picture?.width || size.height !== picture.height) setPicture(size);
    onSample(sample, size);
  });

  useEffect(() => {
    if (!isOnScreen) return;
    const stop = watchCamera(facing, {
      onOpen: setCamera,
      onProblem: setProblem,
      onSample: (sample, size) => takeSample(sample, size),
    });
    return () => {
      stop();
      setCamera(null);
      setPicture(null);
      setProblem(null);
      setZoom(1);
    };
  }, [isOnScreen, facing, attempt]);

  useEffect(() => onCameraPermissionChange(retry), []);

  function zoomTo(factor: number): void {
    if (!camera) return;
    const allowed = Math.max(1, Math.min(factor, camera.maxZoom));
    camera.zoomTo(allowed);
    setZoom(allowed);
  }

  return {
    isOnScreen,
    camera: problem ? null : camera,
    picture,
    problem,
    zoom,
    zoomTo,
    flip,
    retry,
  };
}
