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

/** `allowInsecure` lets a development build on a phone reach a computer on the same network. */
export function backendPayments(
  address: string | undefined,
  { allowInsecure }: { allowInsecure: boolean },
): PaymentService {
  async function call(path: string, request?: RequestInit): Promise<PaymentAnswer> {
    if (!address) return { failure: 'no-address' };
    if (!allowInsecure && !isSecure(address)) return { failure: 'insecure-address' };

    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(address.replace(/\/+$/, '') + path, {
        ...request,
        credentials: 'omit',
        referrerPolicy: 'no-referrer',
        // A redirect could carry the id to another host, or onto plain HTTP.
        redirect: 'error',
        signal: timeout.signal,
      });
      return await readAnswer(response);
    } catch {
      return { failure: 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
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
