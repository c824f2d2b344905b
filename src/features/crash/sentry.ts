import { makeFetchTransport } from '@sentry/browser';
import { makeOfflineTransport, type BaseTransportOptions, type Transport } from '@sentry/core';
import { captureException, getClient, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { petCollection } from '@/features/pets/store';

import { openOutbox } from './outbox';
import { scrubEvent } from './scrub';

/** Those that catch errors. The rest gather breadcrumbs, addresses and facts about the device. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'InboundFilters', 'Dedupe'];

function queueingTransport(options: BaseTransportOptions, consent: AbortSignal): Transport {
  const transport = makeOfflineTransport(makeFetchTransport)({
    ...options,
    fetchOptions: { signal: consent, credentials: 'omit', referrerPolicy: 'no-referrer' },
    shouldSend: () => !consent.aborted,
    createStore: () => openOutbox(consent),
    flushAtStartup: true,
  });
  let sentOrQueued: PromiseLike<unknown> | undefined;
  return {
    send: (envelope) => (sentOrQueued = transport.send(envelope)),
    // A fatal error ends a phone app as soon as this resolves, so it waits for the queue's write too.
    async flush(timeoutMs) {
      const settled = await transport.flush(timeoutMs);
      if (settled) await sentOrQueued;
      return settled;
    },
  };
}

/** Reports uncaught errors until `consent` is withdrawn. Returns a way to report a caught one. */
export function startSentry(dsn: string, consent: AbortSignal): (error: unknown) => void {
  init({
    dsn,
    release: Constants.expoConfig?.version,
    // Native crashes are sent without passing through `beforeSend`, so they could not be scrubbed.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    transport: (options) => queueingTransport(options, consent),
    beforeSend(event, hint) {
      hint.attachments = [];
      const pets = Object.values(petCollection.useStore.getState().records);
      const os = Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`;
      return {
        ...scrubEvent(
          event,
          pets.map(({ name }) => name),
        ),
        tags: { os },
      };
    },
  });
  const client = getClient();
  consent.addEventListener('abort', () => void client?.close());
  return captureException;
}
