/**
 * expo-video as VideoPlayer.swift and VideoPlayer.kt behave: times are seconds, commands take
 * effect later, on the main thread, and a released player throws.
 */
import { EventEmitter } from 'node:events';

import { useEffect, useState } from 'react';
import { View } from 'react-native';

class VideoPlayer {
  timeUpdateEventInterval = 0;
  allowsExternalPlayback = true;
  muted = false;
  playing = false;
  currentTime = 0;
  released = false;
  private events = new EventEmitter();

  constructor(readonly source: string) {}

  addListener(name: string, listener: (payload: unknown) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.reports.push(isPlaying);
  }

  private reports: boolean[] = [];

  /** Lets `ms` pass: delivers what is to be reported, and moves on for as long as it plays. */
  run(ms: number) {
    const step = this.timeUpdateEventInterval;
    if (step === 0) throw new Error('No timeUpdate is sent until an interval is set');
    for (let left = ms / 1000; left >= 0; left -= step) {
      for (const isPlaying of this.reports.splice(0))
        this.events.emit('playingChange', { isPlaying });
      if (this.playing) this.currentTime += Math.min(step, left);
      // Android's clock also ticks while paused.
      this.events.emit('timeUpdate', { currentTime: this.currentTime });
    }
  }

  fail() {
    this.events.emit('statusChange', { status: 'error', error: { message: 'Source error' } });
  }
}

const players: VideoPlayer[] = [];

/** The player of the screen in front. */
export const currentPlayer = () => players.findLast((player) => !player.released)!;

export function useVideoPlayer(source: string, setup?: (player: VideoPlayer) => void) {
  const [player] = useState(() => {
    const created = new VideoPlayer(source);
    setup?.(created);
    players.push(created);
    return created;
  });
  useEffect(() => () => void Object.assign(player, { released: true }), [player]);
  return player;
}

export const VideoView = () => <View testID="video" />;
