import type { Announce } from './contracts';

// Screen readers follow only a live region that was in the page before its text changed.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcer';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export const announce: Announce = (text) => {
  region.textContent = text;
};
