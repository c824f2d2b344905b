import { missingForFootage } from './footage';

export { clipPath, sharedPath } from './footage';

export const describeWithShared = missingForFootage.length === 0 ? describe : describe.skip;
