// The store, the clock, the actions and the watcher together, over days of use and many launches.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PaymentAnswer } from './payment-service';
import type { Subscription } from './subscription';

const SECOND = 1000;
const DAY = 86_400_000;
const START = Date.parse('2030-03-01T00:00:00Z');
const [FIRST, SECOND_ID] = ['1', '2'].map((digit) => digit.repeat(24));

/** How far the device's clock is from the truth. */
let skewMs: number;
let online: boolean;
let held: Map<string, Subscription>;
let close: (() => void) | undefined;

const trueNow = () => Date.now() - skewMs;

async function answer(id: string): Promise<PaymentAnswer> {
  const subscription = held.get(id);
  if (!online || !subscription) return { failure: online ? 'unknown' : 'unreachable' };
  const status =
    Date.parse(subscription.validUntil ?? '') <= trueNow() ? 'EXPIRED' : subscription.status;
  return { subscription: { ...subscription, status }, answeredAtMs: trueNow() };
}

const payments = { check: jest.fn(answer), subscribe: jest.fn((_key: string) => answer(FIRST)) };

function hold(status: Subscription['status'], leftMs: number | null, id = FIRST) {
  const validUntil = leftMs === null ? null : new Date(trueNow() + leftMs).toISOString();
  held.set(id, { id, status, validUntil });
}

function delayNextCheck(ms: number) {
  payments.check.mockImplementationOnce(
    (id) => new Promise((resolve) => setTimeout(() => resolve(answer(id)), ms)),
  );
}

const runFor = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const sleepFor = (ms: number) => jest.setSystemTime(Date.now() + ms);

function turnClock(ms: number) {
  skewMs += ms;
  sleepFor(ms);
}

/** Starts the app with nothing in memory, and its storage as the last launch left it. */
async function launch() {
  close?.();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('./payments', () => ({ payments }));
  const { AppState } = jest.requireActual<typeof import('react-native')>('react-native');
  const store = jest.requireActual<typeof import('./store')>('./store');
  await store.entitlementReady;
  close = jest.requireActual<typeof import('./watch')>('./watch').watchEntitlement();
  await runFor(0);
  return {
    ...jest.requireActual<typeof import('./actions')>('./actions'),
    standing: () => store.usePremium.getState().standing,
    id: () => store.getEntitlement().subscriptionId,
    async moveTo(state: 'active' | 'background') {
      AppState.currentState = state;
      jest.mocked(AppState).addEventListener.mock.calls.forEach(([, listener]) => listener(state));
      await runFor(0);
    },
  };
}

async function launchSubscribed(status: Subscription['status'], leftMs: number | null) {
  hold(status, leftMs);
  const app = await launch();
  await app.subscribe();
  await runFor(0);
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  [skewMs, online, held] = [0, true, new Map()];
  payments.check.mockClear();
  payments.subscribe.mockClear();
  await AsyncStorage.clear();
});
afterEach(() => close?.());

describe('at launch', () => {
  test('a free user asks nothing, then or later', async () => {
    await launch();
    sleepFor(2 * DAY);
    await runFor(60 * SECOND);
    expect(payments.check).not.toHaveBeenCalled();
  });

  test('Premium is there before the check answers, and follows the answer', async () => {
    await launchSubscribed('ACTIVE', 30 * DAY);
    hold('CANCELLED', 30 * DAY);
    delayNextCheck(5 * SECOND);
    const app = await launch();
    expect(app.standing()).toBe('active');
    await runFor(5 * SECOND);
    expect(app.standing()).toBe('ending');
    expect(payments.check).toHaveBeenCalledTimes(1);
  });

  test('what the first release stored still gives Premium', async () => {
    online = false;
    await AsyncStorage.setItem(
      'pet-camera-kept/entitlement/current',
      `{"version":1,"value":{"subscriptionId":"${FIRST}","status":"active","validUntil":"2030-04-01T00:00:00.000Z","lastCheckedAt":"2030-03-01T00:00:00.000Z","idempotencyKey":null}}`,
    );
    expect((await launch()).standing()).toBe('active');
  });

  test('an id that the backend has lost is kept, and works again once it is put back', async () => {
    await launchSubscribed('ACTIVE', DAY);
    held.clear();
    expect((await launch()).standing()).toBe('none');
    hold('ACTIVE', DAY);
    expect((await launch()).standing()).toBe('active');
  });
});

describe('while the app stays open', () => {
  test('online, Premium ends with the subscription', async () => {
    const app = await launchSubscribed('ACTIVE', 60 * SECOND);
    await runFor(59 * SECOND);
    expect(app.standing()).toBe('active');
    await runFor(SECOND);
    expect(app.standing()).toBe('ended');
  });

  test('online, a renewal carries it on', async () => {
    const app = await launchSubscribed('ACTIVE', 60 * SECOND);
    hold('ACTIVE', 30 * DAY);
    await runFor(120 * SECOND);
    expect(app.standing()).toBe('active');
  });

  test('offline, it lasts three days more, and returns with the connection if renewed', async () => {
    const app = await launchSubscribed('ACTIVE', DAY);
    online = false;
    sleepFor(4 * DAY - 4 * SECOND);
    await runFor(2 * SECOND);
    expect(app.standing()).toBe('grace');
    await runFor(2 * SECOND);
    expect(app.standing()).toBe('unconfirmed');

    hold('ACTIVE', 30 * DAY);
    online = true;
    await runFor(60 * SECOND);
    expect(app.standing()).toBe('active');
  });

  test('offline, a cancelled subscription has no grace', async () => {
    const app = await launchSubscribed('CANCELLED', 60 * SECOND);
    online = false;
    await runFor(59 * SECOND);
    expect(app.standing()).toBe('ending');
    await runFor(SECOND);
    expect(app.standing()).toBe('ended');
  });

  test('a cancelled subscription that was renewed after all carries on', async () => {
    const app = await launchSubscribed('CANCELLED', 60 * SECOND);
    hold('ACTIVE', 30 * DAY);
    await runFor(60 * SECOND);
    expect(app.standing()).toBe('active');
  });

  test('a pending one is checked about once a minute, never in the background, until it resolves', async () => {
    const app = await launchSubscribed('PENDING', null);
    await runFor(600 * SECOND);
    expect(app.standing()).toBe('pending');
    expect(payments.check).toHaveBeenCalledTimes(13);

    await app.moveTo('background');
    hold('ACTIVE', DAY);
    await runFor(600 * SECOND);
    expect(app.standing()).toBe('pending');
    await app.moveTo('active');
    expect(app.standing()).toBe('active');
    await runFor(600 * SECOND);
    expect(payments.check).toHaveBeenCalledTimes(14);
  });
});

describe("the device's clock", () => {
  test('turned back while the app runs, it does not extend Premium', async () => {
    const app = await launchSubscribed('CANCELLED', 60 * SECOND);
    online = false;
    turnClock(-365 * DAY);
    await runFor(62 * SECOND);
    expect(app.standing()).toBe('ended');
  });

  test('turned back between launches, the days that follow still count', async () => {
    await launchSubscribed('ACTIVE', 30 * DAY);
    online = false;
    turnClock(-365 * DAY);
    expect((await launch()).standing()).toBe('active');
    sleepFor(33 * DAY);
    expect((await launch()).standing()).toBe('unconfirmed');
  });

  test('turned back after a lapse, it does not revive Premium', async () => {
    await launchSubscribed('ACTIVE', DAY);
    online = false;
    sleepFor(5 * DAY);
    await launch();
    turnClock(-5 * DAY);
    expect((await launch()).standing()).toBe('unconfirmed');
  });

  test.each([-365, 365])('%d days out from the start, it still gives 30 days', async (days) => {
    turnClock(days * DAY);
    await launchSubscribed('ACTIVE', 30 * DAY);
    online = false;
    sleepFor(30 * DAY - 1);
    expect((await launch()).standing()).toBe('active');
    sleepFor(1);
    expect((await launch()).standing()).toBe('grace');
  });

  test('turned forward by mistake, it costs nothing once the backend answers', async () => {
    const app = await launchSubscribed('ACTIVE', 30 * DAY);
    turnClock(365 * DAY);
    await runFor(2 * SECOND);
    turnClock(-365 * DAY);
    await runFor(2 * SECOND);
    expect(app.standing()).toBe('active');
  });
});

describe('subscribing', () => {
  const sentKeys = () => payments.subscribe.mock.calls.map(([key]) => key);

  test('a double tap sends one request, and a later tap none', async () => {
    hold('PENDING', null);
    const app = await launch();
    await Promise.all([app.subscribe(), app.subscribe()]);
    await app.subscribe();
    expect(sentKeys()).toHaveLength(1);
  });

  test('a retry sends the same key, also after a restart, and the next subscription a new one', async () => {
    hold('ACTIVE', DAY);
    online = false;
    const app = await launch();
    expect(await app.subscribe()).toBe('unreachable');
    await app.subscribe();
    online = true;
    await (await launch()).subscribe();
    sleepFor(2 * DAY);
    await (await launch()).subscribe();

    const [key] = sentKeys();
    expect(sentKeys()).toEqual([key, key, key, expect.not.stringContaining(key)]);
  });

  test('an old key whose subscription has ended is followed by a new one', async () => {
    online = false;
    await (await launch()).subscribe();
    online = true;
    hold('ACTIVE', -DAY, SECOND_ID);
    payments.subscribe.mockImplementationOnce(() => answer(SECOND_ID));
    expect((await launchSubscribed('ACTIVE', DAY)).standing()).toBe('active');
  });

  test('nothing is sent if the key cannot be stored', async () => {
    const app = await launch();
    jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('The disk is full'));
    expect(await app.subscribe()).toBe('unsaved');
    expect(sentKeys()).toEqual([]);
  });

  test('an ended subscription that was renewed meanwhile is taken up, not doubled', async () => {
    const app = await launchSubscribed('ACTIVE', -DAY);
    hold('ACTIVE', DAY);
    await app.subscribe();
    expect(app.standing()).toBe('active');
    expect(sentKeys()).toHaveLength(1);
  });
});

test('a slow answer about the last subscription does not undo a restore', async () => {
  await launchSubscribed('ACTIVE', -DAY);
  hold('ACTIVE', DAY, SECOND_ID);
  delayNextCheck(5 * SECOND);
  const app = await launch();
  await app.restore(SECOND_ID);
  await runFor(5 * SECOND);
  expect([app.id(), app.standing()]).toEqual([SECOND_ID, 'active']);
});
