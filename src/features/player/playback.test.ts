import fc from 'fast-check';

import { createPlayback, isPlaying } from './playback';

const FRAME_MS = 40;

/** Playback on a player whose file is longer than the part that is used. */
function start(durationMs: number, readyMs: number) {
  const playback = createPlayback(durationMs, readyMs);
  const player = { timeMs: 0, playing: false };
  const reports: boolean[] = [];
  const setPlaying = (playing: boolean) => {
    if (playing !== player.playing) reports.push(playing);
    player.playing = playing;
  };
  playback.attach({
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seek: (timeMs) => (player.timeMs = timeMs),
  });

  function pass(ms: number) {
    for (let left = ms; left > 0; left -= FRAME_MS) {
      reports.splice(0).forEach(playback.events.onRunningChange);
      if (player.playing) player.timeMs += FRAME_MS;
      playback.events.onTime(player.timeMs);
    }
  }
  return { playback, player, pass, setPlaying };
}

test('it starts after the first second, waits at the edge, and goes on with two in hand', () => {
  const { playback, player, pass } = start(10_000, 0);
  playback.setReady(900);
  pass(1000);
  expect(player.timeMs).toBe(0);

  playback.setReady(1000);
  pass(5000);
  expect(player.timeMs).toBe(920);
  expect(playback.getState().waiting).toBe(true);
  expect(isPlaying(playback.getState())).toBe(true);

  playback.setReady(2900);
  expect(player.playing).toBe(false);
  playback.setReady(3000);
  expect(player.playing).toBe(true);
  expect(playback.getState().waiting).toBe(false);
});

test('a video shorter than the first second plays once all of it is ready', () => {
  const { playback, pass } = start(300, 0);
  playback.setReady(300);
  pass(1000);
  expect(playback.now()).toBe(300);
});

test('paused while it waits, it stays paused when more is ready', () => {
  const { playback, player } = start(10_000, 0);
  playback.toggle();
  playback.setReady(10_000);
  expect(player.playing).toBe(false);
});

test('it stops where the used part ends, and then plays from the start', () => {
  const { playback, player, pass } = start(180_000, 180_000);
  playback.seek(179_000);
  pass(5000);
  expect(player).toMatchObject({ timeMs: 180_000, playing: false });

  playback.toggle();
  pass(400);
  expect(playback.now()).toBe(400);
});

test('it rests under a finger, ignores a late report, and goes on when let go', () => {
  const { playback, pass } = start(10_000, 10_000);
  pass(1000);
  playback.hold(true);
  playback.seek(6000);
  playback.events.onTime(1040);
  pass(1000);
  expect(playback.now()).toBe(6000);

  playback.hold(false);
  pass(400);
  expect(playback.now()).toBe(6400);
});

test('stopped by a phone call, it offers Play, and one press is enough', () => {
  const { playback, player, pass, setPlaying } = start(10_000, 10_000);
  pass(1000);
  setPlaying(false);
  pass(1000);
  expect(isPlaying(playback.getState())).toBe(false);

  playback.toggle();
  expect(player.playing).toBe(true);
});

test('whatever is pressed, and however slow analysis is, no unread picture is shown', () => {
  const anyStep = fc.tuple(
    fc.constantFrom('analyse', 'pass', 'seek', 'toggle', 'hold', 'let go', 'media key'),
    fc.nat(3000),
  );
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 60, size: 'max' }), (steps) => {
      const { playback, player, pass, setPlaying } = start(1_000_000, 0);
      for (const [step, ms] of steps) {
        if (step === 'analyse') playback.setReady(playback.getState().readyMs + ms);
        if (step === 'pass') pass(ms);
        if (step === 'seek') playback.seek(ms * 10);
        if (step === 'toggle') playback.toggle();
        if (step === 'hold' || step === 'let go') playback.hold(step === 'hold');
        if (step === 'media key') setPlaying(true);
        expect(player.timeMs).toBeLessThanOrEqual(playback.getState().readyMs);
        expect(playback.now()).toBe(player.timeMs);
      }
    }),
  );
});
