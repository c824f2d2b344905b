import type { KeypointName } from '../types';

type Bone = readonly [KeypointName, KeypointName];
type Leg = `${'left' | 'right'}_${'front' | 'back'}`;

function legBones(root: KeypointName, leg: Leg): Bone[] {
  return [
    [root, `${leg}_upper`],
    [`${leg}_upper`, `${leg}_middle`],
    [`${leg}_middle`, `${leg}_paw`],
  ];
}

export const BONES: readonly Bone[] = [
  ['nose', 'left_eye'],
  ['nose', 'right_eye'],
  ['left_eye', 'left_ear_base'],
  ['right_eye', 'right_ear_base'],
  ['nose', 'throat'],
  ['throat', 'withers'],
  ['withers', 'tail_base'],
  ...legBones('withers', 'left_front'),
  ...legBones('withers', 'right_front'),
  ...legBones('tail_base', 'left_back'),
  ...legBones('tail_base', 'right_back'),
];
