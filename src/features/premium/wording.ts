import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NoticeProps } from '@/ui/notice';

import type { Outcome } from './actions';
import { isPremium, type Standing } from './entitlement';

export const PROBLEMS: Record<Exclude<Outcome, 'answered'>, MessageDescriptor> = {
  unreachable: msg`Couldn't reach payment service. Check your connection and try again.`,
  refused: msg`The payment service refused the request. Nothing has changed.`,
  unknown: msg`No subscription was found for this restore code.`,
  'kept-better': msg`Your present subscription was kept, because that code would give you less.`,
  unsaved: msg`Your subscription couldn't be saved on this device. Free up some space and try again.`,
  'no-address': msg`Premium isn't available: this app was built without a payment service address.`,
  'insecure-address': msg`Premium isn't available: this app's payment service address doesn't use HTTPS.`,
};

/** The result of Subscribe or Restore. */
export function describeOutcome(
  outcome: Outcome,
  standing: Standing,
): { tone: NoticeProps['tone']; message: MessageDescriptor } {
  if (outcome !== 'answered') return { tone: 'error', message: PROBLEMS[outcome] };
  if (isPremium(standing)) return { tone: 'success', message: msg`Premium is on. Enjoy the show!` };
  return {
    tone: 'info',
    message:
      standing === 'pending'
        ? msg`Your request has arrived, but it isn't active yet.`
        : msg`This subscription is not active.`,
  };
}

/** `date` is when the subscription ends or ended. */
export function describeStanding(
  standing: Standing,
  date: string,
): { title: MessageDescriptor; detail?: MessageDescriptor } {
  switch (standing) {
    case 'none':
      return { title: msg`Keep the best bits` };
    case 'pending':
      return {
        title: msg`Waiting for activation`,
        detail: msg`Give your restore code to whoever runs this app. Premium starts as soon as they activate it.`,
      };
    case 'declined':
      return {
        title: msg`Request declined`,
        detail: msg`Your subscription was not activated. You can ask again.`,
      };
    case 'active':
      return { title: msg`You have Premium`, detail: msg`Active until ${date}.` };
    case 'ending':
      return {
        title: msg`You have Premium`,
        detail: msg`Cancelled. You keep Premium until ${date}.`,
      };
    case 'grace':
      return {
        title: msg`You have Premium`,
        detail: msg`Renewal was due on ${date}. Until we can check it, you have 3 days' grace.`,
      };
    case 'unconfirmed':
      return {
        title: msg`Premium is paused`,
        detail: msg`We couldn't check whether it was renewed on ${date}. Go online and tap Restore.`,
      };
    case 'ended':
      return {
        title: msg`Premium has ended`,
        detail: msg`You can still watch and delete your clips. Subscribe to record and share again.`,
      };
  }
}
