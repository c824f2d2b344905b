import vm from 'node:vm';

import { phone } from './phone-camera';

export function createWorkletRuntimeForThread() {
  phone.workletRuntimes++;
  return vm.createContext();
}
