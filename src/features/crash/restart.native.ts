import { reloadAppAsync } from 'expo';

import type { Restart } from './contract';

export const restart: Restart = () => void reloadAppAsync();
