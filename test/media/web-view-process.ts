/** The far side of the fake web view: Chromium, in a process of its own, as on a phone. */
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';

export type Order =
  ['open', url: string, prelude: string] | ['run' | 'evaluate', script: string] | ['crash'];
export type Report = ['message' | 'request' | 'error' | 'gone' | 'result', text: string];

const report = (...message: Report) => process.connected && process.send!(message);
const browser = chromium.launch(launchOptions());
const opened = browser.then((launched) => launched.newPage({ viewport: { width: 1, height: 1 } }));

async function obey(order: Order) {
  const page = await opened;
  if (order[0] === 'run') return page.evaluate(order[1]);
  if (order[0] === 'evaluate') return report('result', String(await page.evaluate(order[1])));
  if (order[0] !== 'open') return (await page.context().newCDPSession(page)).send('Page.crash');

  page.on('crash', () => report('gone', ''));
  page.on('request', (request) => report('request', request.url().slice(0, 200)));
  await page.exposeFunction('toApp', (text: string) => report('message', text));
  await page.addInitScript(`${order[2]}
    window.ReactNativeWebView = { postMessage: (data) => void toApp(String(data)) };
    const urlOf = URL.createObjectURL;
    URL.createObjectURL = (script) => urlOf(new Blob([${JSON.stringify(order[2])}, script], script));`);
  await page.goto(order[1]).catch((error) => report('error', String(error)));
}

// Like a phone, this says nothing of a script that failed or met a dead page.
process.on('message', (order: Order) => void obey(order).catch(() => {}));
process.on('disconnect', () => void browser.then((launched) => launched.close()));
