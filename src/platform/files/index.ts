export { files } from './files';
export type { LocalFile, RangeReader, RangeWriter } from './types';
