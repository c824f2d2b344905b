import { fromUint8Array, toUint8Array } from 'js-base64';
import type { Port } from './protocol';

interface WorkerEnd {
  postMessage: (message: unknown, options: { transfer: ArrayBuffer[] }) => void;
  addEventListener: (type: 'message', listener: (event: MessageEvent) => void) => void;
}

/** Bytes travel as a call's arguments or as its result. A view of part of a buffer is copied. */
function buffersIn(message: unknown): ArrayBuffer[] {
  const { a: args = [], r: result } = message as { a?: unknown[]; r?: unknown };
  return [...args, result].flatMap((value) =>
    value instanceof Uint8Array && value.length === value.buffer.byteLength
      ? [value.buffer as ArrayBuffer]
      : [],
  );
}

/** Either end of a worker. Bytes are handed over, not copied. */
export function workerPort(end: WorkerEnd): Port {
  return {
    post: (message) => end.postMessage(message, { transfer: buffersIn(message) }),
    listen: (listener) => end.addEventListener('message', (event) => listener(event.data)),
  };
}

const encode = (_key: string, value: unknown): unknown =>
  value instanceof Uint8Array ? { base64: fromUint8Array(value) } : value;

const decode = (_key: string, value: { base64?: string } | null): unknown =>
  value?.base64 === undefined ? value : toUint8Array(value.base64);

/** Either end of the web view's bridge, which carries only strings. */
export function textPort(
  send: (text: string) => void,
  onText: (listener: (text: string) => void) => void,
): Port {
  return {
    post: (message) => send(JSON.stringify(message, encode)),
    listen: (listener) => onText((text) => listener(JSON.parse(text, decode))),
  };
}
