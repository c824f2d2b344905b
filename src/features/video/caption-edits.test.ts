import fc from 'fast-check';

import { BUBBLE_MS, captionAt } from '@/pipeline/captions/timeline';
import type { ShownCaption } from '@/pipeline/types';

import { applyEdits, MIN_CAPTION_MS, openingAt, type CaptionEdit } from './caption-edits';

const DURATION_MS = 60_000;

const spoken = (t: number, endT: number, text = `at ${t}`): ShownCaption => ({
  t,
  endT,
  text,
  posture: 'sitting',
  personality: 'sassy',
  templateId: 'line',
  anchor: { x: 0.5, y: 0.5 },
});

const headsFrom = (from: number, to: number) =>
  Array.from({ length: (to - from) / 100 + 1 }, (_, i) => ({
    t: from + i * 100,
    x: 0.4,
    y: 0.6,
    radiusX: 0.1,
    radiusY: 0.1,
  }));

const heads = headsFrom(0, DURATION_MS);

const anyCaptions = fc.uniqueArray(fc.nat(28)).map((slots) => {
  const starts = slots.sort((a, b) => a - b).map((slot) => 400 + slot * 2000);
  return starts.map((t, i) => spoken(t, Math.min(t + BUBBLE_MS, starts[i + 1] ?? Infinity)));
});

const anyTime = fc.nat(DURATION_MS);

const anySteps = fc.array(
  fc.record({ tool: fc.constantFrom('reword', 'remove', 'add'), at: anyTime, text: fc.string() }),
  { maxLength: 40, size: 'max' },
);

/** A video's own captions, and the edits that a user made by pressing tools at random moments. */
const anySession = fc.tuple(anyCaptions, anySteps).map(([own, steps]) => {
  const edits: CaptionEdit[] = [];
  for (const { tool, at, text } of steps) {
    const timeline = { heads, captions: applyEdits(own, edits) };
    const showing = captionAt(timeline, at);
    const opening = openingAt(timeline, at, DURATION_MS);
    if (tool === 'add' && typeof opening === 'object') {
      edits.push({ t: opening.t, caption: spoken(opening.t, opening.endT, text) });
    } else if (tool !== 'add' && showing) {
      edits.push({ t: showing.t, caption: tool === 'remove' ? null : { ...showing, text } });
    }
  }
  return { own, edits, captions: applyEdits(own, edits) };
});

test('after any edits, captions are in order, never overlap and last long enough to see', () => {
  fc.assert(
    fc.property(anySession, ({ captions }) => {
      captions.forEach(({ t, endT }, i) => {
        expect(endT - t).toBeGreaterThanOrEqual(MIN_CAPTION_MS);
        expect(endT - t).toBeLessThanOrEqual(BUBBLE_MS);
        expect(endT).toBeLessThanOrEqual(captions[i + 1]?.t ?? Infinity);
      });
    }),
  );
});

test('rewording changes one text and nothing else', () => {
  fc.assert(
    fc.property(anySession, fc.nat(), fc.string({ unit: 'grapheme' }), (session, pick, text) => {
      const { own, edits, captions } = session;
      fc.pre(captions.length > 0);
      const chosen = captions[pick % captions.length];
      const reworded = { ...chosen, text };
      expect(applyEdits(own, [...edits, { t: chosen.t, caption: reworded }])).toEqual(
        captions.map((caption) => (caption === chosen ? reworded : caption)),
      );
    }),
  );
});

test('removing takes one caption away, and no other moves or changes its words', () => {
  const words = ({ t, text }: ShownCaption) => [t, text];
  fc.assert(
    fc.property(anySession, fc.nat(), ({ own, edits, captions }, pick) => {
      fc.pre(captions.length > 0);
      const { t } = captions[pick % captions.length];
      expect(applyEdits(own, [...edits, { t, caption: null }]).map(words)).toEqual(
        captions.filter((caption) => caption.t !== t).map(words),
      );
    }),
  );
});

test('an added caption shows at the playhead, and removing it restores the rest', () => {
  fc.assert(
    fc.property(anySession, anyTime, ({ own, edits, captions }, at) => {
      const opening = openingAt({ heads, captions }, at, DURATION_MS);
      if (typeof opening !== 'object') return fc.pre(false);
      const added = [...edits, { t: opening.t, caption: spoken(opening.t, opening.endT, 'new') }];
      expect(captionAt({ heads, captions: applyEdits(own, added) }, at)?.text).toBe('new');
      expect(applyEdits(own, [...added, { t: opening.t, caption: null }])).toEqual(captions);
    }),
  );
});

test('an edited caption still ends when later analysis finds that the pet has left', () => {
  const edits = [{ t: 400, caption: spoken(400, 6400, 'mine') }];
  expect(applyEdits([spoken(400, 3000)], edits)).toEqual([spoken(400, 3000, 'mine')]);
});

describe('a pet in view from 5 s to 8 s and from 20 s', () => {
  const timeline = {
    captions: [spoken(5400, 10_000)],
    heads: [...headsFrom(5000, 8000), ...headsFrom(20_000, 30_000)],
  };
  const anchor = { x: 0.4, y: 0.6 };

  test.each([
    ['before it comes', 4900, 'no-pet'],
    ['as its own caption starts', 5900, 'crowded'],
    ['soon before it leaves', 7450, { t: 7000, endT: 10_000, anchor }],
    ['once it has left', 10_000, 'no-pet'],
    ['just as it is back', 20_100, { t: 20_000, endT: 26_000, anchor }],
    ['at the very end', 30_000, { t: 28_800, endT: 32_000, anchor }],
  ])('adding %s', (_, at, opening) => {
    expect(openingAt(timeline, at, 30_000)).toEqual(opening);
  });
});
