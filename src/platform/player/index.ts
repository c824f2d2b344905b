export { Player } from './player';
export type { PlayerEvents, PlayerHandle } from './types';
