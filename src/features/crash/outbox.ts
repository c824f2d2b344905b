import type { Envelope, OfflineStore } from '@sentry/core';
import * as z from 'zod/mini';

import { createCollection } from '@/platform/storage/collection';

const MAX_REPORTS = 30;

/** Scrubbed reports that wait for a connection, by event id. */
const waiting = createCollection({
  name: 'crash-reports',
  version: 1,
  schema: z.custom<Envelope>(Array.isArray),
});

async function waitingReports(): Promise<[string, Envelope][]> {
  await waiting.ready;
  return Object.entries(waiting.useStore.getState().records);
}

/** Sentry's offline queue, which takes and gives nothing once `consent` is withdrawn. */
export function openOutbox(consent: AbortSignal): OfflineStore {
  async function keep(envelope: Envelope): Promise<void> {
    if ((await waitingReports()).length >= MAX_REPORTS || consent.aborted) return;
    const id = String(envelope[0].event_id);
    await waiting.put(id, envelope);
    if (consent.aborted) await waiting.remove(id);
  }

  async function take(): Promise<Envelope | undefined> {
    const [first] = await waitingReports();
    return first && !consent.aborted && (await waiting.remove(first[0])) ? first[1] : undefined;
  }

  return { push: keep, unshift: keep, shift: take };
}

export async function emptyOutbox(): Promise<void> {
  await waiting.remove(...(await waitingReports()).map(([id]) => id));
}
