/** Starts the app anew at its home screen, with nothing left of a broken state. */
export type Restart = () => void;
