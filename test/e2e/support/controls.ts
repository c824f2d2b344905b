import type { Page } from '@playwright/test';

const CONTROL_TAGS = ['button', 'input', 'textarea'];
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'slider', 'menuitem'];

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the enabled controls whose centre is in the viewport and not covered. */
export function findClickableControls(page: Page) {
  const selectors = [...CONTROL_TAGS, ...CONTROL_ROLES.map((role) => `[role=${role}]`)];
  const locator = page.locator(`:is(${selectors.join()}):not([aria-disabled=true], :disabled)`);
  return locator.evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      if (!control.contains(document.elementFromPoint(x, y))) return [];
      const name = control.ariaLabel ?? control.textContent;
      return { x, y, name, isEditable: control.matches(':read-write') };
    }),
  );
}
