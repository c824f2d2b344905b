import { deleteAllFootage } from '@/features/export/housekeeping';
import { eraseCollections } from '@/platform/storage/collection';

import { dropUnsavedSettings } from './store';

/**
 * Leaves the app as at first launch, but for the subscription. Files go first: if they cannot, this
 * rejects while their records still show that they are there.
 */
export async function deleteAllData(): Promise<void> {
  await deleteAllFootage();
  if (await eraseCollections()) dropUnsavedSettings();
}
