import type { Ref } from 'react';

export interface PlayerHandle {
  play: () => void;
  pause: () => void;
  seek: (timeMs: number) => void;
}

export interface PlayerEvents {
  /** Also when the system starts or stops it: a call, unplugged headphones, the background. */
  onRunningChange: (running: boolean) => void;
  /** About once a frame while it runs. */
  onTime: (timeMs: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** A bare picture with its sound, which fills its parent. */
export interface PlayerProps extends PlayerEvents {
  uri: string;
  ref: Ref<PlayerHandle>;
}
