import { isPremium, mayReplace, NO_ENTITLEMENT, standingOf, type Entitlement } from './entitlement';

const DAY = 86_400_000;
const NOW = Date.parse('2030-03-10T08:00:00Z');

const endingIn = (status: Entitlement['status'], ms: number | null): Entitlement => ({
  ...NO_ENTITLEMENT,
  status,
  validUntil: ms === null ? null : new Date(NOW + ms).toISOString(),
});

test.each([
  ['none', null, 'none', false],
  ['none', DAY, 'none', false],
  ['pending', null, 'pending', false],
  ['pending', DAY, 'pending', false],
  ['active', 1, 'active', true],
  ['active', 0, 'grace', true],
  ['active', -3 * DAY + 1, 'grace', true],
  ['active', -3 * DAY, 'unconfirmed', false],
  ['cancelled', 1, 'ending', true],
  ['cancelled', 0, 'ended', false],
  ['cancelled', null, 'declined', false],
  ['expired', DAY, 'ended', false],
  ['expired', -1, 'ended', false],
] as const)('%s with %s ms left is %s, and Premium is %s', (status, left, standing, premium) => {
  expect(standingOf(endingIn(status, left), NOW)).toBe(standing);
  expect(isPremium(standing)).toBe(premium);
});

test.each([
  ['active', DAY, 'active', 2 * DAY, true],
  ['active', 2 * DAY, 'active', DAY, false],
  ['active', DAY, 'expired', -DAY, false],
  ['active', DAY, 'pending', null, false],
  ['active', -DAY, 'expired', -1, false],
  ['active', -9 * DAY, 'expired', -1, false],
  ['active', -9 * DAY, 'active', DAY, true],
  ['cancelled', DAY, 'cancelled', null, false],
  ['pending', null, 'expired', -DAY, false],
  ['pending', null, 'cancelled', DAY, true],
  ['expired', -DAY, 'pending', null, true],
  ['none', null, 'expired', -DAY, true],
] as const)('%s (%s ms left) gives way to %s (%s ms left): %s', (a, aLeft, b, bLeft, replaced) => {
  expect(mayReplace(endingIn(a, aLeft), endingIn(b, bLeft), NOW)).toBe(replaced);
});
