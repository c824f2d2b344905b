import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS = ['button', 'radio', 'switch', 'slider', 'link'].map((role) => `[role=${role}]`);

/** Fails if axe finds anything serious on the page as it is now, or a control is under 44 points. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in has too little contrast, so a failure is tried again.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(serious).toEqual([]);

    const small = await page.locator([...CONTROLS, 'input'].join()).evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return width > 0 && Math.round(Math.min(width, height)) < 44;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
    expect(small, 'controls under 44 points').toEqual([]);
  }).toPass({ timeout: 30_000 });
}
