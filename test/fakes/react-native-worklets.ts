/**
 * The real module, plus the second runtime that it has only on a phone. A worklet runs there from
 * its compiled source, with empty globals and a copy of its closure made by the rules of
 * `createSerializable`. So what a phone could not capture or call fails here too.
 */
import vm from 'node:vm';

import { HybridObject } from './hybrid-object';

type AnyFunction = (...args: unknown[]) => unknown;
type Worklet = AnyFunction & { __closure?: object; __initData?: { code: string } };

const remoteFunctions = new WeakMap<AnyFunction, AnyFunction>();

class Synchronizable<T> extends HybridObject {
  constructor(private value: T) {
    super();
  }
  getBlocking = () => this.value;
  setBlocking = (value: T) => void (this.value = value);
}

function scheduleOnRN(callback: AnyFunction, ...args: unknown[]) {
  void Promise.resolve().then(() => (remoteFunctions.get(callback) ?? callback)(...args));
}

function carryFunction(value: Worklet, runtime: vm.Context): AnyFunction {
  if (value.__initData) {
    const unpacked: AnyFunction = vm.runInContext(`(${value.__initData.code}\n)`, runtime);
    return unpacked.bind({ __closure: carry(value.__closure, runtime) });
  }
  const remote = () => {
    throw new Error(`Tried to synchronously call a non-worklet function \`${value.name}\``);
  };
  remoteFunctions.set(remote, value);
  return remote;
}

function carry(value: unknown, runtime: vm.Context): unknown {
  if (value === scheduleOnRN || value instanceof HybridObject) return value;
  if (typeof value === 'function') return carryFunction(value as Worklet, runtime);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => carry(item, runtime));
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`Cannot copy value of type \`${value.constructor.name}\``);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, carry(item, runtime)]),
  );
}

module.exports = {
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  scheduleOnRN,
  createSynchronizable: <T>(value: T) => new Synchronizable(value),
  runOnRuntimeAsync: async (runtime: vm.Context, worklet: Worklet) =>
    carryFunction(worklet, runtime)(),
};
