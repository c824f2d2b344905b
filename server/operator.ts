import { Command, InvalidArgumentError, Option } from 'commander';
import * as z from 'zod/mini';

import { formatRestoreCode, parseRestoreCode } from '../src/features/premium/restore-code';
import { SUBSCRIPTION_STATUSES, type Subscription } from '../src/features/premium/subscription';
import { runCommand } from '../tools/commands/run-command';
import { openDatabase, type Database } from './database';
import { readSettings, wholeNumber } from './settings';
import { changeSubscription, listSubscriptions } from './subscriptions';
import { activate, cancel, renew, type Period, type Term } from './terms';

const codeSchema = z.pipe(
  z.transform(parseRestoreCode),
  z.string('Expected a restore code of 24 letters and digits.'),
);
const statusSchema = z.pipe(
  z.string().check(z.toUpperCase()),
  z.enum(SUBSCRIPTION_STATUSES, `Expected one of ${SUBSCRIPTION_STATUSES.join(', ')}.`),
);
const endSchema = z.pipe(
  z.union(
    [z.iso.date(), z.iso.datetime({ offset: true })],
    'Expected a date such as 2030-01-31 or 2030-01-31T12:00:00Z.',
  ),
  z.coerce
    .date<string>()
    .check(z.refine((end) => end > new Date(), 'Expected a date in the future.')),
);

function parsedBy<T>(schema: z.ZodMiniType<T>): (text: string) => T {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0].message);
    return result.data;
  };
}

const program = new Command('npm run subscriptions --')
  .description('Manages the subscriptions in DATABASE_URL. The backend may be running.')
  .option('--json', 'print a JSON line for each subscription');

function print(subscription: Subscription & { createdAt?: string }): void {
  const { id, status, validUntil, createdAt } = subscription;
  const columns = [
    formatRestoreCode(id),
    status.padEnd('CANCELLED'.length),
    createdAt && `made ${createdAt}`,
    validUntil && `until ${validUntil}`,
  ];
  console.log(
    program.opts().json ? JSON.stringify(subscription) : columns.filter(Boolean).join('  '),
  );
}

async function withDatabase<T>(work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(readSettings().DATABASE_URL);
  return work(database).finally(() => database.destroy());
}

async function change(id: string, toTerm: (term: Term) => Term): Promise<void> {
  const changed = await withDatabase((database) => changeSubscription(database, id, toTerm));
  if (!changed) throw new Error('No subscription in this database has that code.');
  print(changed);
}

function commandOnOne(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .argument('<code>', 'the restore code that the app shows', parsedBy(codeSchema));
}

function grantCommand(name: string, description: string, grant: typeof activate): void {
  commandOnOne(name, description)
    .option('--months <count>', 'how many months to grant', parsedBy(wholeNumber(1, 120)), 1)
    .addOption(
      new Option('--until <date>', 'when it ends, in place of --months')
        .argParser(parsedBy(endSchema))
        .conflicts('months'),
    )
    .action((id: string, period: Period) => change(id, (term) => grant(term, period, new Date())));
}

grantCommand('activate', 'start a pending subscription', activate);
grantCommand('renew', 'extend an active, cancelled or expired subscription', renew);
commandOnOne('cancel', 'let a subscription run out, or turn down a pending one').action(
  (id: string) => change(id, cancel),
);
program
  .command('list')
  .description('show subscriptions, the newest first')
  .option('--status <status>', 'only those with this status', parsedBy(statusSchema))
  .option('--limit <count>', 'show at most this many', parsedBy(wholeNumber(1, 1e7)), 100)
  .action(async (filter: Parameters<typeof listSubscriptions>[1]) => {
    const found = await withDatabase((database) => listSubscriptions(database, filter));
    found.forEach(print);
    if (found.length === 0) console.error('No subscriptions found.');
    if (found.length === filter.limit) console.error('There may be more: raise --limit.');
  });

runCommand(() => program.parseAsync());
