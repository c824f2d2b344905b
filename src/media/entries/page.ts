import { MODEL_NAMES, type ModelName } from '@/pipeline/vision/models';
import { startReaderThread } from '../engine/reader-thread';
import { serveEngine } from '../engine/serve';
import { textPort } from '../ports';
import type { ModelCalls, Remote } from '../protocol';

declare const ReactNativeWebView: { postMessage(text: string): void };
/** The bundle of `page-reader.ts`, put here by the build. */
declare const READER_SCRIPT: string;

async function fetchModel(app: Remote<ModelCalls>, name: ModelName): Promise<Uint8Array> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for (let start = 0; ;) {
    const chunk = await app.model(name, start);
    if (chunk.length === 0) return new Uint8Array(await new Blob(chunks).arrayBuffer());
    chunks.push(chunk);
    start += chunk.length;
  }
}

const fetchModels = async (app: Remote<ModelCalls>): Promise<object> =>
  Object.fromEntries(
    await Promise.all(
      MODEL_NAMES.map(async (name) => [name, await fetchModel(app, name)] as const),
    ),
  );

const port = textPort(
  (text) => ReactNativeWebView.postMessage(text),
  // iOS fires the app's messages at `window` and Android at `document`: capturing catches both.
  (listener) =>
    window.addEventListener('message', ({ data }) => listener(data as string), { capture: true }),
);

const readerUrl = URL.createObjectURL(new Blob([READER_SCRIPT], { type: 'text/javascript' }));

serveEngine(port, (app) => startReaderThread(new Worker(readerUrl), fetchModels(app)));
