// A report is built anew from parts known to be harmless. Striking out what looks private would
// miss a file called "Biscuit at the vet.mov", or a name that is still being typed.
import type { ErrorEvent, Exception, StackFrame } from '@sentry/core';

import { ERROR_WORDS } from './error-words';

const ERROR_TYPE = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const REACT_ERROR_CODE = /^Minified React error #\d+/;
const SCRIPT_NAME = /([\w.+-]+\.(?:js|bundle|jsbundle))(?:\?.*)?$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;
const SURROUNDING_PUNCTUATION = /^[('"`]+|[)'"`.,:;!]+$/g;
const MAX_MESSAGE_LENGTH = 500;

/** Keeps the words that error messages are made of, and puts "…" for each run of any others. */
function scrubMessage(message: string, petNames: readonly string[]): string {
  const petWords = petNames.flatMap((name) => name.toLowerCase().split(/[^a-z']+/));
  const isHarmless = (token: string): boolean => {
    const word = token.replace(SURROUNDING_PUNCTUATION, '').toLowerCase();
    return ERROR_WORDS.has(word) && !petWords.includes(word);
  };
  return (
    REACT_ERROR_CODE.exec(message)?.[0] ??
    message
      .slice(0, MAX_MESSAGE_LENGTH)
      .replace(/\S+/g, (token) => (isHarmless(token) ? token : '…'))
      .replace(/…(\s+…)+/g, '…')
  );
}

function scrubFrame(frame: StackFrame, message: string): StackFrame[] {
  const filename = SCRIPT_NAME.exec(frame.filename ?? '')?.[1];
  // A stack begins with the message, so the lines of a long message can pass for frames.
  if (!filename || message.includes(filename)) return [];
  const name = FUNCTION_NAME.exec(frame.function ?? '')?.[0];
  return [{ filename, function: name, lineno: frame.lineno, colno: frame.colno, in_app: true }];
}

function scrubException(exception: Exception, petNames: readonly string[]): Exception {
  const { type = '', value = '', mechanism, stacktrace } = exception;
  const frames = stacktrace?.frames?.flatMap((frame) => scrubFrame(frame, value));
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: scrubMessage(value, petNames),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** All that a crash report holds of what Sentry gathered. */
export function scrubEvent(event: ErrorEvent, petNames: readonly string[]): ErrorEvent {
  const { event_id, timestamp, level, environment, release, exception } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform: 'javascript',
    environment,
    release,
    exception: { values: exception?.values?.map((value) => scrubException(value, petNames)) },
  };
}
