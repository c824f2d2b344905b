export { pickVideo } from './pick-video';
export type { PickedVideo } from './types';
