import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useEffect } from 'react';

import { reportProblem, useStorageProblem, type StorageProblem } from '@/platform/storage/problems';
import { haptics } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

const MESSAGES: Record<StorageProblem, MessageDescriptor> = {
  'read-failed': msg`Your saved data couldn't be read. Close the app and open it again.`,
  'write-failed': msg`That change couldn't be saved. Free up some space and try again. Everything saved earlier is safe.`,
  'newer-version': msg`This was saved by a newer version of the app. Update the app to change it.`,
};

export function useStorageToasts(): void {
  const problem = useStorageProblem();
  useEffect(() => {
    if (!problem) return;
    haptics.error();
    showToast(i18n._(MESSAGES[problem]), 'error');
    reportProblem(null);
  }, [problem]);
}
