import type { PaymentAnswer, PaymentService } from './payment-service';
import { IDEMPOTENCY_HEADER, problemSchema, subscriptionSchema } from './subscription';

const TIMEOUT_MS = 10_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOST.test(hostname);
}

/** Believes only the backend's own JSON, since a proxy or a captive portal can send any status. */
async function readAnswer(response: Response): Promise<PaymentAnswer> {
  const body: unknown = await response.json();
  if (response.ok) {
    const answeredAtMs = Date.parse(response.headers.get('Date') ?? '') || undefined;
    return { subscription: subscriptionSchema.parse(body), answeredAtMs };
  }
  const { error } = problemSchema.parse(body);
  if (error === 'unknown_subscription') return { failure: 'unknown' };
  return { failure: error === 'bad_request' || error === 'too_large' ? 'refused' : 'unreachable' };
}

function ask(url: string, request?: RequestInit): Promise<PaymentAnswer> {
  return new Promise((resolve) => {
    const abandoned = new AbortController();
    // Aborting is not enough: on Android, reading a body that was cut short never settles.
    const giveUp = (): void => {
      abandoned.abort();
      resolve({ failure: 'unreachable' });
    };
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    void fetch(url, {
      ...request,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      // A redirect could carry the id to another host, or onto plain HTTP.
      redirect: 'error',
      signal: abandoned.signal,
    })
      .then(readAnswer)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** `allowInsecure` lets a development build on a phone reach a computer on the same network. */
export function backendPayments(
  address: string | undefined,
  { allowInsecure }: { allowInsecure: boolean },
): PaymentService {
  async function call(path: string, request?: RequestInit): Promise<PaymentAnswer> {
    if (!address) return { failure: 'no-address' };
    if (!allowInsecure && !isSecure(address)) return { failure: 'insecure-address' };
    return ask(address.replace(/\/+$/, '') + path, request);
  }

  return {
    subscribe: (key) =>
      call('/subscriptions', { method: 'POST', headers: { [IDEMPOTENCY_HEADER]: key } }),
    async check(id) {
      const answer = await call(`/subscriptions/${id}`);
      return 'subscription' in answer && answer.subscription.id !== id
        ? { failure: 'unreachable' }
        : answer;
    },
  };
}
