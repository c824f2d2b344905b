import { useState } from 'react';

import { haptics } from '@/ui/haptics';

import { recheck, subscribe, type Outcome } from './actions';
import type { Standing } from './entitlement';
import { usePremium } from './store';
import { describeOutcome } from './wording';

const REQUESTS = { subscribe, recheck };
type Request = keyof typeof REQUESTS;

interface RequestState {
  busy?: Request;
  result?: ReturnType<typeof describeOutcome>;
  send: (request: Request) => void;
  /** Shows the outcome of a request that was sent from elsewhere. */
  show: (outcome: Outcome) => void;
}

/** The Premium screen's one request at a time, and its result for as long as that holds. */
export function useRequest(): RequestState {
  const standing = usePremium((state) => state.standing);
  const [busy, setBusy] = useState<Request>();
  const [last, setLast] = useState<{ outcome: Outcome; standing: Standing }>();

  function show(outcome: Outcome): void {
    const reached = usePremium.getState().standing;
    const { tone } = describeOutcome(outcome, reached);
    if (tone === 'success' || tone === 'error') haptics[tone]();
    setLast({ outcome, standing: reached });
    setBusy(undefined);
  }

  function send(request: Request): void {
    if (busy) return;
    setBusy(request);
    setLast(undefined);
    void REQUESTS[request]().then(show);
  }

  // An answer follows the standing, so "pending" turns into success. An error goes when it moves on.
  const holds = last && (last.outcome === 'answered' || last.standing === standing);
  return { busy, result: holds ? describeOutcome(last.outcome, standing) : undefined, send, show };
}
