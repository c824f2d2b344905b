import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { setAccess } from '@test/payments/access';
import { payments as accepting, standInId } from '@test/payments/accepting';
import { payments as failing } from '@test/payments/failing';
import { renderScreen } from '@test/support/render';

import { eraseCollections } from '@/platform/storage/collection';

import { backendPayments } from './backend-payments';
import type { PaymentService } from './payment-service';
import { payments } from './payments';
import { PremiumScreen } from './premium-screen';
import { getEntitlement, refreshStanding } from './store';

jest.mock('./payments', () => ({ payments: {} }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function open(
  access: Parameters<typeof setAccess>[0],
  service: Partial<PaymentService> = {},
) {
  Object.assign(payments, accepting, service);
  await setAccess(access);
  const { user } = await renderScreen(<PremiumScreen />);
  const press = (name: string) => user.press(screen.getByRole('button', { name }));
  const enterCode = (code: string) =>
    user.type(screen.getByLabelText('Restore code'), code, { submitEditing: true });
  return { press, enterCode };
}

test('lists the benefits and the price, and says that no money is taken', async () => {
  await open('free');
  for (const text of [
    'Record live',
    'Export album videos',
    'Keep and share',
    '$2.99 a month',
    /takes no money/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('writes the price as the language does', async () => {
  await setAccess('free');
  await renderScreen(<PremiumScreen />, { locale: 'de' });
  expect(screen.getByText('2,99 $ im Monat')).toBeOnTheScreen();
});

test('Subscribe shows success, the end date and a restore code to copy', async () => {
  const { press } = await open('free');
  await press('Subscribe');
  expect(await screen.findByText(/Premium is on/)).toBeOnTheScreen();
  expect(screen.getByText(/Active until June 1[56], 2099/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await press('Copy code');
  expect(setStringAsync).toHaveBeenCalledWith('AAAA-AAAA-AAAA-AAAA-AAAA-AAAA');
  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
});

test.each([
  ['the stand-in set to fail', failing, /refused the request/],
  [
    'no address',
    backendPayments(undefined, { allowInsecure: false }),
    /built without a payment service address/,
  ],
  [
    'a plain HTTP address',
    { subscribe: async () => ({ failure: 'insecure-address' }) as const },
    /doesn't use HTTPS/,
  ],
])('with %s, Subscribe says why it failed and the user stays free', async (_, service, message) => {
  const { press } = await open('free', service);
  await press('Subscribe');
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(refreshStanding()).toBe('none');
});

test('Restore checks the stored id, and keeps Premium when the service cannot be reached', async () => {
  const check = jest.fn(async () => ({ failure: 'unreachable' }) as const);
  const { press } = await open('premium', { check });
  await press('Restore');
  expect(await screen.findByText(/Couldn't reach payment service/)).toBeOnTheScreen();
  expect(check).toHaveBeenCalledWith(standInId('active'));
  expect(refreshStanding()).toBe('active');
});

test.each([
  ['active', /Active until/],
  ['pending', /Waiting for activation/],
  ['cancelled', /Cancelled. You keep Premium until/],
  ['expired', /Premium has ended/],
] as const)(
  'with no stored id, Restore takes the code of a subscription that is %s',
  async (kind, text) => {
    const { press, enterCode } = await open('free');
    await press('Restore');
    await enterCode(standInId(kind).toLowerCase());
    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test.each([
  ['AAAA-AAAA', /has 24 letters and digits/],
  ['B'.repeat(24), /No subscription was found/],
  [standInId('expired'), /present subscription was kept/],
])(
  'the code %s is explained beside the field and costs a subscriber nothing',
  async (code, message) => {
    const { press, enterCode } = await open('premium');
    const before = getEntitlement();
    await press('Enter another code');
    await enterCode(code);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
    expect(getEntitlement()).toEqual(before);
  },
);

test('"Delete all data" spares the subscription', async () => {
  await open('premium');
  await act(eraseCollections);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});
