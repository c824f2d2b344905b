import { defaultStackParser, exceptionFromError } from '@sentry/browser';
import type { ErrorEvent } from '@sentry/core';
import fc from 'fast-check';

import { scrubEvent } from './scrub';

const HERMES_FRAME =
  '    at saveClip (address at /var/containers/Bundle/Application/4F2A/Pet.app/main.jsbundle:1:4242)';
const WEB_FRAME = '    at t.draw (https://pets.example/_expo/static/js/web/live-0a1b.js?v=2:12:34)';

function reportOf(message: string, petNames: string[] = []) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, HERMES_FRAME, WEB_FRAME].join('\n');
  const values = [exceptionFromError(defaultStackParser, error)];
  return scrubEvent({ type: undefined, exception: { values } }, petNames).exception!.values![0];
}

const FRAMES = [
  { filename: 'live-0a1b.js', function: 't.draw', lineno: 12, colno: 34, in_app: true },
  { filename: 'main.jsbundle', function: 'saveClip', lineno: 1, colno: 4242, in_app: true },
];

test.each([
  [
    "Cannot read properties of undefined (reading 'name')",
    "Cannot read properties of undefined (reading 'name')",
  ],
  ['Could not open file:///var/mobile/Containers/clip.mp4', 'Could not open …'],
  ['content://media/external/video/7 is not supported', '… is not supported'],
  ['Cannot read C:\\Users\\Ada Lovelace\\Videos\\cat.mov', 'Cannot read …'],
  ['Failed to decode "Mochi steals Grandma’s sock.MOV"', 'Failed to decode …'],
  ['Failed to load blob:https://pets.example/1f data:image/png;base64,iVBOR', 'Failed to load …'],
  ['Unknown id 8CXS04FZ6027HY79J1NKS4RA or 8CXS-04FZ-6027 or 8CXS 6027', 'Unknown id … or … or …'],
  ['No clip for ポチ🐕', 'No clip for …'],
  ['Invalid value\n    at Biscuit (file:///Biscuit.js:1:2)', 'Invalid value\n    at …'],
  [
    'Minified React error #31; visit https://react.dev/errors/31?args[]=Biscuit',
    'Minified React error #31',
  ],
])('%j is reported as %j, with its place in the code', (message, value) => {
  expect(reportOf(message)).toEqual({ type: 'TypeError', value, stacktrace: { frames: FRAMES } });
});

test("a pet's name goes even when it is a word that errors use", () => {
  expect(reportOf('No clip for Promise or Lady Chunk', ['promise', 'Lady Chunk']).value).toBe(
    'No clip for … or …',
  );
});

test('a secret survives in no field, whatever surrounds it', () => {
  const filler = fc.string({ unit: fc.constantFrom(...' \n/.:@()\'"', 'at ', 'file', '.js:1:2') });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const text = `${before}Biscuit${after}`;
      const event: ErrorEvent = {
        type: undefined,
        message: text,
        transaction: text,
        server_name: text,
        fingerprint: [text],
        tags: { [text]: text },
        extra: { text },
        user: { id: text },
        request: { url: text },
        contexts: { device: { name: text } },
        breadcrumbs: [{ message: text }],
        exception: {
          values: [
            {
              type: text,
              value: text,
              mechanism: { type: 'onerror', data: { text } },
              stacktrace: {
                frames: [
                  { filename: 'main.jsbundle', abs_path: text, context_line: text, vars: { text } },
                ],
              },
            },
          ],
        },
      };
      expect(JSON.stringify([scrubEvent(event, []), reportOf(text)])).not.toContain('Biscuit');
    }),
    { numRuns: 2000 },
  );
});
