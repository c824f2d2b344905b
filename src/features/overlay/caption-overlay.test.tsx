import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { Skia } from '@test/fakes/@shopify/react-native-skia';
import { scene } from '@test/support/bubble-scene';
import { renderScreen } from '@test/support/render';
import { sighting } from '@test/support/sightings';

import { renderBubbles } from './bubble-pictures';
import { CaptionOverlay } from './caption-overlay';

const view = { width: 390, height: 844 };
const sitting = () => scene(() => ({ x: 0.4, y: 0.6 }), { text: 'Seated. Iconic.' });

async function show(props: Partial<ComponentProps<typeof CaptionOverlay>>) {
  await renderScreen(
    <CaptionOverlay timeline={sitting()} now={() => 2000} picture={view} fit="cover" {...props} />,
  );
  fireEvent(screen.getByTestId('caption-overlay'), 'layout', { nativeEvent: { layout: view } });
}

// This comes first because the painter, once loaded, stays.
test('says when the font cannot be read, and recovers by itself', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(Skia.Data, 'fromURI').mockRejectedValueOnce(new Error('unreadable'));
  await show({});
  await screen.findByText(/bubbles couldn’t be loaded/);
  await screen.findByRole('img', { name: 'Seated. Iconic.' });
  expect(screen.queryByText(/bubbles couldn’t be loaded/)).toBeNull();
});

test('follows a timeline that grows in place, and reads each caption out once', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const timeline = sitting();
  let t = 2000;
  await show({ timeline, now: () => t });
  await screen.findByRole('img', { name: 'Seated. Iconic.' });

  timeline.captions.push({ ...timeline.captions[0], t: 6000, endT: 12_000, text: '<b> $& ポチ🐕' });
  t = 7000;
  await screen.findByRole('img', { name: '<b> $& ポチ🐕' });
  t = 13_000;
  await waitFor(() => expect(screen.queryAllByRole('img').length).toBe(0));

  expect(announce.mock.calls).toEqual([['Seated. Iconic.'], ['<b> $& ポチ🐕']]);
});

test('grows with the text size, and a mirrored view moves it without flipping it', async () => {
  Dimensions.set({ window: { ...view, scale: 3, fontScale: 1.2 } });
  await show({ mirrored: true });
  expect((await screen.findByRole('img')).props.style.transform).toEqual([
    { translateX: expect.closeTo(0.6 * view.width) },
    { translateY: expect.any(Number) },
    { rotate: '0.0000rad' },
    { scale: expect.closeTo(1.2) },
  ]);
});

test('an export gets the very pictures that were on screen', async () => {
  await show({});
  await screen.findByRole('img');
  const [{ layers }] = await renderBubbles(sitting());
  const shown = JSON.stringify(screen.toJSON()).match(/(?<=base64,)[^"]+/g);
  expect(shown).toEqual([layers.back, layers.tail, layers.front]);
});

test.each([
  ['sitting', /Sitting87%/],
  [null, /Dog90%/],
] as const)('shows what the camera sees when the posture is %s', async (posture, reading) => {
  await show({ seen: sighting(0, posture) });
  await screen.findByRole('img');
  expect(screen.getByTestId('skeleton')).toHaveTextContent(reading);
});
