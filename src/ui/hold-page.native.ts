import type { HoldPage } from './contracts';

/** On a phone every way out of a screen goes through the navigator. */
export const holdPage: HoldPage = () => () => undefined;
