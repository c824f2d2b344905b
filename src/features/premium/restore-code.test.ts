import { formatRestoreCode, parseRestoreCode } from './restore-code';

const ID = '8CXS04FZ6027HY79J1NKS4RA';

test('shows an id in groups of four', () => {
  expect(formatRestoreCode(ID)).toBe('8CXS-04FZ-6027-HY79-J1NK-S4RA');
});

test.each([
  ID,
  '8CXS-04FZ-6027-HY79-J1NK-S4RA',
  ' 8cxs 04fz 6027\nhy79 j1nk s4ra\n',
  '8CXS-O4FZ-6o27-HY79-JlNK-S4RA',
  '“8CXS–04FZ–6027–HY79–JINK–S4RA”\u200b',
  '８ＣＸＳー０４ＦＺー６０２７ーｈｙ７９ーＪ１ＮＫーＳ４ＲＡ',
])('reads %j', (typed) => {
  expect(parseRestoreCode(typed)).toBe(ID);
});

test.each(['', ID.slice(1), `${ID}A`, `U${ID.slice(1)}`, '../health', '🐕'])(
  'refuses %j',
  (typed) => {
    expect(parseRestoreCode(typed)).toBeNull();
  },
);
