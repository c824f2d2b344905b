import type { Restart } from './contract';

export const restart: Restart = () => location.assign('/');
