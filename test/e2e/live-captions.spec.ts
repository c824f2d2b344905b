import type { Page } from '@playwright/test';

import { dropName, fillName } from '@/pipeline/captions/name';
import { SAMPLES_PER_SECOND } from '@/pipeline/sampling';
import { readTemplates } from '@tools/captions/read-templates';

import { bubble, hint, tapPet, warmUp } from '../live/drive';
import { observe, observed } from '../live/observe';
import { SITTING_DOG, sittingDogIn } from '../live/sitting-dog';
import { expect, goOffline, test } from './support';
import { seedApp } from './support/app-state';
import { getButton } from './support/controls';

const TEMPLATES = readTemplates(['en', 'es', 'de']);
const LANDSCAPE = { width: 640, height: 360 };
const PORTRAIT = { width: 360, height: 640 };

function templateOf(shown: string | null) {
  return TEMPLATES.find(({ text }) =>
    [fillName(text, 'Biscuit'), fillName(text, 'Rex'), dropName(text)].includes(shown!),
  );
}

function expectCaption(page: Page) {
  return expect.poll(async () => templateOf(await bubble(page).getAttribute('aria-label')), {
    intervals: [100],
  });
}

/** A posture held for 5 s, the rise as it was filmed, and the next posture held for 5 s. */
function drawnOut(clip: string, [start, rising, risen, end]: number[]) {
  return {
    edit: [
      { clip, from: start, to: rising, seconds: 5 },
      { clip, from: rising, to: risen },
      { clip, from: risen, to: end, seconds: 5 },
    ],
  };
}

const RISES = [
  {
    who: 'a kelpie',
    // The sit is labelled from 5.8 s, but the dog is still rising until 6.1 s.
    camera: drawnOut('dog-kelpie-down-sit-stand', [6.1, 7.05, 7.4, 8.7]),
    cameraSize: LANDSCAPE,
    species: 'dog',
    postures: ['sitting', 'standing'],
  },
  {
    who: 'a terrier filmed from above in a dim room',
    camera: 'dog-yorkie-sit-to-stand',
    cameraSize: PORTRAIT,
    species: 'dog',
    postures: ['sitting', 'standing'],
  },
  {
    who: 'a cat',
    camera: drawnOut('cat-loaf-sits-up-strawberry', [0, 2.5, 3.5, 7.2]),
    cameraSize: { width: 640, height: 480 },
    species: 'cat',
    postures: ['lying', 'sitting'],
  },
] as const;

for (const { who, camera, cameraSize, species, postures } of RISES) {
  test.describe(() => {
    test.use({ camera, cameraSize });

    test(`acceptance check 4: ${who} is captioned ${postures.join(', then ')}`, async ({
      page,
    }) => {
      await seedApp(page, { pets: [{ species }] });
      await observe(page);
      await warmUp(page);
      await tapPet(page);

      async function visit() {
        const { taps, bubbles, samples } = await observed(page);
        const tapT = taps.at(-1)!;
        return {
          samples: samples.filter((t) => t > tapT),
          said: bubbles
            .filter(({ t }) => t > tapT)
            .map(({ t, text }) => ({ ...templateOf(text), t })),
        };
      }
      await expect
        .poll(async () => (await visit()).said.map(({ posture }) => posture).join(' '))
        .toMatch(new RegExp(`^${postures[0]} (getting_up )?${postures[1]}`));

      const { samples, said } = await visit();
      expect(said[0]).toMatchObject({ personality: 'sassy', locale: 'en', species });
      // One second, counted in samples so that a busy machine passes. The benchmark times it.
      expect(samples.filter((t) => t < said[0].t).length).toBeLessThanOrEqual(SAMPLES_PER_SECOND);
      // Four seconds, less the time that such a machine may take to paint the earlier bubble.
      for (const [index, { t }] of said.slice(1).entries()) {
        expect(t - said[index].t).toBeGreaterThan(3500);
      }
    });
  });
}

test.describe(() => {
  test.use({ camera: { edit: [{ ...SITTING_DOG, seconds: 3 }, { clip: 'none-empty-flat' }] } });

  test('acceptance check 5: in an empty room the bubble gives way to the hint', async ({
    page,
  }) => {
    await seedApp(page);
    await warmUp(page);
    await tapPet(page);
    await expect(bubble(page)).toBeVisible();
    await expect(hint(page)).toBeHidden();

    await hint(page).waitFor();
    await bubble(page).waitFor({ state: 'detached' });
    await expect(hint(page)).toBeVisible();
  });
});

test.describe('with a dog that sits still', () => {
  test.use({ camera: SITTING_DOG.clip });

  test('acceptance check 9: captions follow the language in Settings', async ({ page }) => {
    await seedApp(page);
    await page.goto('/');
    await getButton(page, 'Settings').click();
    await page.getByRole('button', { name: /Language/ }).click();
    await page.getByRole('radio', { name: 'Español' }).click();
    await getButton(page, 'Atrás').click();
    await tapPet(page);
    await expectCaption(page).toMatchObject({ locale: 'es', posture: 'sitting' });
  });

  test('switching pet or language brings a line in the new voice', async ({ page }) => {
    await seedApp(page, { pets: [{}, { name: 'Rex', personality: 'grumpy' }] });
    await page.goto('/live');
    await expectCaption(page).toMatchObject({ personality: 'sassy', locale: 'en' });

    await getButton(page, 'Switch pet').click();
    await page.getByRole('radio', { name: 'Rex' }).click();
    await expect(getButton(page, 'Rex')).toBeVisible();
    await expectCaption(page).toMatchObject({ personality: 'grumpy', locale: 'en' });

    await getButton(page, 'Language: English').click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expectCaption(page).toMatchObject({ personality: 'grumpy', locale: 'de' });
  });

  test('a chip names the posture once the bubble has gone, and a tap brings another', async ({
    page,
  }) => {
    await seedApp(page);
    await page.goto('/live');
    const first = await bubble(page).getAttribute('aria-label');
    await expect(page.getByRole('button', { name: /^Sitting/ })).toBeVisible();
    await expect(bubble(page)).toBeHidden();

    await page.mouse.click(195, 422);
    await expectCaption(page).toMatchObject({ posture: 'sitting' });
    await expect(bubble(page)).not.toHaveAccessibleName(first!);
  });

  test('a switch shows the skeleton, the posture and its confidence', async ({ page }) => {
    await seedApp(page);
    await page.goto('/live');
    const toggle = page.getByRole('switch', { name: 'Show what the camera sees' });
    await toggle.check();
    await expect(page.getByTestId('skeleton')).toHaveText(/Sitting\s*\d+%/);
    await toggle.uncheck();
    await expect(page.getByTestId('skeleton')).toBeHidden();
  });

  test.describe(() => {
    test.use({ serviceWorkers: 'allow' });

    test('acceptance check 6: live captions work in airplane mode', async ({ page }) => {
      await seedApp(page);
      await page.goto('/');
      await goOffline(page);
      await page.reload();
      await tapPet(page);
      await expectCaption(page).toMatchObject({ posture: 'sitting' });
    });
  });
});

for (const [cameraSize, viewport] of [
  [PORTRAIT, { width: 390, height: 844 }],
  [LANDSCAPE, { width: 844, height: 390 }],
  [
    { width: 640, height: 480 },
    { width: 1280, height: 720 },
  ],
]) {
  test.describe(() => {
    const { filter, head } = sittingDogIn(cameraSize);
    test.use({ camera: { edit: [{ ...SITTING_DOG, seconds: 1, filter }] }, cameraSize, viewport });

    test(`the tail points at the head at ${viewport.width}×${viewport.height}, mirrored too`, async ({
      page,
    }) => {
      const scale = Math.max(
        viewport.width / cameraSize.width,
        viewport.height / cameraSize.height,
      );
      const y = viewport.height / 2 + (head.y - cameraSize.height / 2) * scale;
      await seedApp(page);
      await page.goto('/live');

      for (const mirror of [1, -1]) {
        const x = viewport.width / 2 + (head.x - cameraSize.width / 2) * scale * mirror;
        await expect(page.locator('video')).toHaveCSS(
          'transform',
          `matrix(${mirror}, 0, 0, 1, 0, 0)`,
        );
        await expect(async () => {
          // In the tail's own space, where it points down from the origin.
          const aim = await bubble(page).evaluate(
            (front, target) => {
              const placing = new DOMMatrix(
                getComputedStyle(front.previousElementSibling!).transform,
              );
              const { x: aside, y: ahead } = placing.inverse().transformPoint(target);
              const size = Math.hypot(placing.a, placing.b);
              return { aside: aside * size, ahead: ahead * size };
            },
            { x, y },
          );
          const radius = head.radius * scale;
          expect(Math.abs(aim.aside)).toBeLessThan(radius);
          expect(aim.ahead).toBeGreaterThan(radius / 2);
          expect(aim.ahead).toBeLessThan(3 * radius);
        }).toPass({ timeout: 30_000 });
        await getButton(page, 'Flip camera').click();
      }
    });
  });
}
