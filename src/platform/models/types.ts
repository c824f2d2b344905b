import type { Sample, Size } from '@/pipeline/types';

/** Reads one camera's frames, in order and one at a time. */
export type ReadFrame<Frame> = (frame: Frame) => Promise<Sample>;

/**
 * Starts reading afresh, with no pet in mind. The models are loaded by the first call and then
 * kept. If they will not load it rejects, and the next call tries again.
 */
export type OpenReader<Frame extends { picture: Size }> = () => Promise<ReadFrame<Frame>>;
