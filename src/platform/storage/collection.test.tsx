import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import * as z from 'zod/mini';

import { createCollection, eraseCollections } from './collection';
import { reportProblem, useStorageProblem } from './problems';

const schema = z.object({ colour: z.string(), squeaks: z.boolean() });
const BALL = { colour: 'red', squeaks: true };
const ROPE = { colour: 'blue', squeaks: false };
const BALL_KEY = 'pet-camera/toys/ball';

/** A fresh launch, or another tab. */
async function launch(options?: { keptOnErase: boolean }) {
  const toys = createCollection({ name: 'toys', version: 1, schema, ...options });
  await toys.ready;
  return { ...toys, state: toys.useStore.getState };
}

async function storedTexts() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, text]) => text);
}

const failOnce = (method: 'setItem' | 'removeItem' | 'getAllKeys') =>
  jest.mocked(AsyncStorage[method]).mockRejectedValueOnce(new Error('database or disk is full'));

beforeEach(async () => {
  await AsyncStorage.clear();
  reportProblem(null);
});

test('the first format stays readable', async () => {
  await AsyncStorage.setItem(BALL_KEY, '{"version":1,"value":{"colour":"red","squeaks":true}}');
  expect((await launch()).state()).toEqual({
    loaded: true,
    records: { ball: BALL },
    unreadable: 0,
  });
});

test('after any run of writes, the next launch finds what this one shows', async () => {
  const step = fc.record({
    action: fc.constantFrom('put', 'update', 'remove'),
    id: fc.constantFrom('ball', 'rope', 'a/b'),
    colour: fc.string({ unit: 'binary' }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      await AsyncStorage.clear();
      const toys = await launch();
      const expected: Record<string, typeof BALL> = {};
      const writes = steps.map(({ action, id, colour }) => {
        if (action === 'remove') delete expected[id];
        else if (action === 'put' || id in expected) expected[id] = { ...BALL, colour };
        if (action === 'remove') return toys.remove(id);
        if (action === 'put') return toys.put(id, { ...BALL, colour });
        return toys.update(id, (toy) => ({ ...toy, colour }));
      });
      await Promise.all(writes);
      expect(toys.state().records).toEqual(expected);
      expect((await launch()).state().records).toEqual(expected);
    }),
  );
});

describe.each(['{"version":1,"val', '[]', 'null', '{"version":1,"value":{"colour":7}}'])(
  'the damaged record %j',
  (damaged) => {
    beforeEach(() => AsyncStorage.setItem(BALL_KEY, damaged));

    test('does not keep the others from opening', async () => {
      await (await launch()).put('rope', ROPE);
      expect((await launch()).state()).toEqual({
        loaded: true,
        records: { rope: ROPE },
        unreadable: 1,
      });
    });

    test('is set aside before its place is taken', async () => {
      await (await launch()).put('ball', BALL);
      expect(await storedTexts()).toContain(damaged);
      expect((await launch()).state()).toMatchObject({ records: { ball: BALL }, unreadable: 1 });
    });

    test('stays put when it cannot be set aside', async () => {
      const toys = await launch();
      failOnce('setItem');
      expect(await toys.put('ball', BALL)).toBe(false);
      expect(await storedTexts()).toEqual([damaged]);
    });
  },
);

test("a newer version's record is left untouched", async () => {
  const newer = JSON.stringify({ version: 2, value: BALL });
  await AsyncStorage.setItem(BALL_KEY, newer);
  const toys = await launch();
  const writes = [toys.put('ball', ROPE), toys.update('ball', () => ROPE), toys.remove('ball')];

  expect(await Promise.all(writes)).toEqual([false, false, false]);
  expect(await storedTexts()).toEqual([newer]);
  expect(toys.state()).toEqual({ loaded: true, records: {}, unreadable: 1 });
  expect(useStorageProblem.getState()).toBe('newer-version');
});

test('a failed write is reported, loses nothing, and does not block the next', async () => {
  const toys = await launch();
  await toys.put('ball', BALL);
  failOnce('setItem');
  failOnce('removeItem');

  expect([await toys.put('ball', ROPE), await toys.remove('ball')]).toEqual([false, false]);
  expect(useStorageProblem.getState()).toBe('write-failed');
  expect(toys.state().records).toEqual({ ball: BALL });
  await toys.put('rope', ROPE);
  expect((await launch()).state().records).toEqual({ ball: BALL, rope: ROPE });
});

test('a failed read is reported, and is not taken for an empty store', async () => {
  failOnce('getAllKeys');
  expect((await launch()).state()).toEqual({ loaded: true, records: {}, unreadable: 1 });
  expect(useStorageProblem.getState()).toBe('read-failed');
});

test('nothing is written before loading ends', async () => {
  let finishLoading = (_keys: string[]) => {};
  jest
    .mocked(AsyncStorage.getAllKeys)
    .mockReturnValueOnce(new Promise((resolve) => (finishLoading = resolve)));
  const saving = createCollection({ name: 'toys', version: 1, schema }).put('ball', BALL);
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(await storedTexts()).toEqual([]);

  finishLoading([]);
  expect(await saving).toBe(true);
});

test('two copies of the app keep each other’s changes, even to one record', async () => {
  await (await launch()).put('ball', BALL);
  const [one, other] = [await launch(), await launch()];
  await one.put('rope', ROPE);
  await one.update('ball', (ball) => ({ ...ball, colour: 'green' }));
  await other.update('ball', (ball) => ({ ...ball, squeaks: false }));

  expect((await launch()).state().records).toEqual({
    ball: { colour: 'green', squeaks: false },
    rope: ROPE,
  });
});

test('erasing takes unopened and damaged data too, and spares what is to be kept', async () => {
  await AsyncStorage.setItem(BALL_KEY, 'chewed');
  await AsyncStorage.setItem('pet-camera/unopened/one', '{}');
  const [toys, kept] = [await launch(), await launch({ keptOnErase: true })];
  await toys.put('ball', BALL);
  await kept.put('rope', ROPE);

  expect(await eraseCollections()).toBe(true);
  expect(await AsyncStorage.getAllKeys()).toEqual(['pet-camera-kept/toys/rope']);
  expect([toys.state().records, kept.state().records]).toEqual([{}, { rope: ROPE }]);
});
