import { createStore, type StoreApi } from 'zustand';

import type { PlayerEvents, PlayerHandle } from '@/platform/player';

/** How much must be ready ahead of the playhead to start, and to go on after waiting. */
const START_LEAD_MS = 1000;
const RESUME_LEAD_MS = 2000;
/** A player runs on a little after it is told to pause. */
const BRAKING_MS = 100;

export interface PlaybackState {
  timeMs: number;
  /** Playback and seeking go no further than this. */
  readyMs: number;
  /** The user asked for it to play. */
  wanted: boolean;
  /** The picture is moving. */
  running: boolean;
  /** It would play, but has caught up with `readyMs`. */
  waiting: boolean;
  /** A finger is on the scrubber. */
  held: boolean;
  failed: boolean;
}

export interface Playback extends StoreApi<PlaybackState> {
  durationMs: number;
  events: PlayerEvents;
  attach: (player: PlayerHandle | null) => void;
  now: () => number;
  play: () => void;
  pause: () => void;
  toggle: () => void;
  seek: (timeMs: number) => void;
  hold: (held: boolean) => void;
  setReady: (readyMs: number) => void;
}

/** False also when the system has stopped the player, or a browser has refused to start it. */
export const isPlaying = ({ running, wanted, waiting, held }: PlaybackState): boolean =>
  running || (wanted && (waiting || held));

/**
 * Plays the first `durationMs` of a video of which only the start may be ready, like a stream that
 * is buffering.
 */
export function createPlayback(durationMs: number, readyMs = durationMs): Playback {
  const store = createStore<PlaybackState>(() => ({
    timeMs: 0,
    readyMs,
    wanted: true,
    running: false,
    waiting: false,
    held: false,
    failed: false,
  }));
  let player: PlayerHandle | null = null;
  let started = false;
  let leadMs = START_LEAD_MS;

  function change(changes: Partial<PlaybackState>): void {
    const next = { ...store.getState(), ...changes };
    const neededMs = started ? BRAKING_MS : leadMs;
    const starved = next.readyMs < durationMs && next.readyMs - next.timeMs < neededMs;
    const shouldRun = player !== null && next.wanted && !next.held && !starved;

    if (started && starved) leadMs = RESUME_LEAD_MS;
    const command = shouldRun === started ? undefined : shouldRun ? 'play' : 'pause';
    started = shouldRun;
    store.setState({
      ...next,
      running: next.running && shouldRun,
      waiting: next.wanted && starved,
    });
    if (command) player?.[command]();
  }

  const now = (): number => store.getState().timeMs;
  const within = (timeMs: number): number =>
    Math.max(0, Math.min(timeMs, store.getState().readyMs, durationMs));
  const pause = (): void => change({ wanted: false });
  const end = (): void => change({ wanted: false, timeMs: within(durationMs) });

  function seek(timeMs: number): void {
    player?.seek(within(timeMs));
    change({ timeMs: within(timeMs) });
    if (now() >= durationMs) end();
  }

  function play(): void {
    if (now() >= durationMs) seek(0);
    // If the system stopped the player, it has to be told again.
    started &&= store.getState().running;
    change({ wanted: true });
  }

  return {
    ...store,
    durationMs,
    now,
    play,
    pause,
    seek,
    toggle: () => (isPlaying(store.getState()) ? pause() : play()),
    hold: (held) => change({ held, wanted: isPlaying(store.getState()) }),
    setReady: (ms) => change({ readyMs: ms }),
    attach(handle) {
      player = handle;
      started = false;
      change({});
    },
    events: {
      onRunningChange(running) {
        // A late report, or a media key, must not carry it past what is ready.
        if (running && !started) player?.pause();
        change({ running });
      },
      onTime(timeMs) {
        // A report from before a pause would undo a seek made after it.
        if (!store.getState().running) return;
        if (timeMs >= durationMs) end();
        else change({ timeMs: within(timeMs) });
      },
      onEnd() {
        if (started) end();
      },
      onError: () => change({ wanted: false, failed: true }),
    },
  };
}
