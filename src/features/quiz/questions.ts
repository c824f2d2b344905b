import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Personality, Species } from '@/pipeline/types';

export interface Question {
  prompt: MessageDescriptor;
  /** One for each personality, in the order shown. */
  answers: [Personality, MessageDescriptor][];
}

export const QUESTIONS: Record<Species, Question[]> = {
  cat: [
    {
      prompt: msg`A guest arrives. Your cat…`,
      answers: [
        ['sassy', msg`Judges their outfit`],
        ['shy', msg`Becomes a rumour`],
        ['dramatic', msg`Makes a grand entrance. Twice.`],
        ['lazy', msg`Opens half an eye`],
        ['curious', msg`Searches their bag`],
        ['grumpy', msg`Stares at them, then at the door`],
      ],
    },
    {
      prompt: msg`The bottom of the bowl is showing. Your cat…`,
      answers: [
        ['dramatic', msg`Sings a tragic opera`],
        ['lazy', msg`Waits for room service`],
        ['sassy', msg`Asks for the manager`],
        ['curious', msg`Cracks the cupboard like a safe`],
        ['grumpy', msg`Adds it to your list of crimes`],
        ['shy', msg`Would hate to be a bother`],
      ],
    },
    {
      prompt: msg`A glass stands at the table's edge. Your cat…`,
      answers: [
        ['curious', msg`Tests gravity, for science`],
        ['sassy', msg`Pushes it, holding eye contact`],
        ['grumpy', msg`Never liked that glass`],
        ['shy', msg`Tiptoes around it`],
        ['lazy', msg`Will knock it off tomorrow`],
        ['dramatic', msg`Tips it over, then screams`],
      ],
    },
    {
      prompt: msg`You buy a luxury bed. Your cat…`,
      answers: [
        ['grumpy', msg`Wants the old one back`],
        ['curious', msg`Explores the box it came in`],
        ['lazy', msg`Is asleep before it's unpacked`],
        ['dramatic', msg`Swoons onto it`],
        ['shy', msg`Hides under it`],
        ['sassy', msg`Expected cashmere`],
      ],
    },
    {
      prompt: msg`It's three in the morning. Your cat…`,
      answers: [
        ['lazy', msg`Is resting up for tomorrow's nap`],
        ['dramatic', msg`Rehearses the big solo`],
        ['shy', msg`Finally dares to cuddle`],
        ['sassy', msg`Has taken your pillow`],
        ['grumpy', msg`Objects to your breathing`],
        ['curious', msg`Is on the trail of a moth`],
      ],
    },
  ],
  dog: [
    {
      prompt: msg`The doorbell rings. Your dog…`,
      answers: [
        ['sassy', msg`Assumes it's a fan`],
        ['shy', msg`Hides behind your legs`],
        ['dramatic', msg`Announces the end of the world`],
        ['lazy', msg`Barks once, lying down`],
        ['curious', msg`Inspects every pocket`],
        ['grumpy', msg`Mutters about visiting hours`],
      ],
    },
    {
      prompt: msg`You throw a ball. Your dog…`,
      answers: [
        ['lazy', msg`Follows it, in spirit`],
        ['curious', msg`Comes back with something else`],
        ['sassy', msg`Waits for you to fetch it`],
        ['grumpy', msg`Confiscates it`],
        ['dramatic', msg`Dives in slow motion`],
        ['shy', msg`Lets the other dogs go first`],
      ],
    },
    {
      prompt: msg`It's bath time. Your dog…`,
      answers: [
        ['dramatic', msg`Howls of betrayal`],
        ['grumpy', msg`Will remember this`],
        ['curious', msg`Investigates the plughole`],
        ['sassy', msg`Expects the full spa package`],
        ['shy', msg`Pretends to be a towel`],
        ['lazy', msg`Has to be carried there`],
      ],
    },
    {
      prompt: msg`A cushion has exploded. Your dog…`,
      answers: [
        ['curious', msg`Leads the investigation`],
        ['sassy', msg`Calls it interior design`],
        ['lazy', msg`Naps in the stuffing`],
        ['shy', msg`Can't look you in the eye`],
        ['grumpy', msg`Says it had it coming`],
        ['dramatic', msg`Poses as the sole survivor`],
      ],
    },
    {
      prompt: msg`Time for a walk, but it's raining. Your dog…`,
      answers: [
        ['grumpy', msg`Blames you personally`],
        ['lazy', msg`Was going to cancel anyway`],
        ['shy', msg`Shares your umbrella, if that's OK`],
        ['curious', msg`Measures every puddle`],
        ['dramatic', msg`Melts at the first drop`],
        ['sassy', msg`Won't risk that hairdo`],
      ],
    },
  ],
};
