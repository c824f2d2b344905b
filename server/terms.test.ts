import { activate, cancel, PENDING, renew, statusAt, type Term } from './terms';

const END = '2030-03-10T08:00:00.000Z';
const active: Term = { status: 'ACTIVE', valid_until: END };
const before = (ms: number) => new Date(Date.parse(END) - ms);

test.each([
  [active, 1, 'ACTIVE'],
  [active, 0, 'EXPIRED'],
  [cancel(active), 1, 'CANCELLED'],
  [cancel(active), 0, 'EXPIRED'],
  [PENDING, 0, 'PENDING'],
  [cancel(PENDING), 0, 'CANCELLED'],
])('%j, %d ms before the end, is %s', (term, ms, status) => {
  expect(statusAt(term, before(ms))).toBe(status);
});

test.each([
  ['2030-01-15', 1, '2030-02-15'],
  ['2030-01-31', 1, '2030-02-28'],
  ['2032-01-31', 1, '2032-02-29'],
  ['2030-12-31', 1, '2031-01-31'],
  ['2032-02-29', 12, '2033-02-28'],
])('activated on %s for %d months, it ends on %s', (start, months, end) => {
  expect(activate(PENDING, { months }, new Date(`${start}T23:30:00Z`))).toEqual({
    status: 'ACTIVE',
    valid_until: `${end}T23:30:00.000Z`,
  });
});

test('renewing early adds to the time left, and undoes a cancellation', () => {
  expect(renew(cancel(active), { months: 1 }, new Date('2030-03-01'))).toEqual({
    status: 'ACTIVE',
    valid_until: '2030-04-10T08:00:00.000Z',
  });
});

test('renewing late counts from today', () => {
  expect(renew(active, { months: 1 }, new Date('2030-09-01')).valid_until).toBe(
    '2030-10-01T00:00:00.000Z',
  );
});

test('activating twice grants nothing more, and a pending one cannot be renewed', () => {
  expect(() => activate(active, { months: 1 }, before(1))).toThrow('is ACTIVE');
  expect(() => renew(PENDING, { months: 1 }, before(1))).toThrow('is PENDING');
});
