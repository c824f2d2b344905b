import type { Page } from '@playwright/test';

/** What the page did, by `performance.now()`. */
export interface Observed {
  /** When the camera's picture first moved, for each time that it was opened. */
  cameraStarts: number[];
  /** When each frame went to the models. */
  samples: number[];
  bubbles: { text: string; t: number }[];
  taps: number[];
  /** The latest value that was stored for a recording. */
  recording?: string;
}

declare global {
  interface Window {
    observed: Observed;
    tracks: MediaStreamTrack[];
    footage?: Blob;
  }
}

/** Listens in on the browser calls that the Live Camera makes, and changes none of them. */
export async function observe(page: Page) {
  await page.addInitScript(() => {
    const observed: Observed = { cameraStarts: [], samples: [], bubbles: [], taps: [] };
    Object.assign(window, { observed, tracks: [] });

    const after = (owner: any, name: string, listener: (result: any, args: any[]) => unknown) => {
      owner[name] = new Proxy(owner[name], {
        apply(call, self, args) {
          const result = Reflect.apply(call, self, args);
          listener(result, args);
          return result;
        },
      });
    };
    after(window, 'createImageBitmap', () => observed.samples.push(performance.now()));
    after(navigator.mediaDevices, 'getUserMedia', (stream: Promise<MediaStream>) =>
      stream.then((granted) => window.tracks.push(...granted.getTracks())).catch(() => undefined),
    );
    after(URL, 'createObjectURL', (_, [blob]) => {
      if (blob.type?.startsWith('video/')) window.footage ??= blob;
    });
    after(Storage.prototype, 'setItem', (_, [key, value]) => {
      if (key.includes('/recordings/')) observed.recording = value;
    });

    addEventListener('playing', () => observed.cameraStarts.push(performance.now()), true);
    addEventListener('click', () => observed.taps.push(performance.now()), true);
    let showing: string[] = [];
    new MutationObserver(() => {
      const before = showing;
      const bubbles = document.querySelectorAll('[data-testid=caption-bubble]');
      showing = Array.from(bubbles, (bubble) => bubble.ariaLabel!);
      for (const text of showing) {
        if (!before.includes(text)) observed.bubbles.push({ text, t: performance.now() });
      }
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
  });
}

export const observed = (page: Page) => page.evaluate(() => window.observed);

/** The kinds of the camera and microphone tracks that are still running. */
export const runningTracks = (page: Page) =>
  page.evaluate(() =>
    window.tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
  );
