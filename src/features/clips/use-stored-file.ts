import { useEffect, useState } from 'react';

import { files, type LocalFile } from '@/platform/files';

/** Undefined while it is being opened, and null if it is gone. */
export function useStoredFile(path: string): LocalFile | null | undefined {
  const [opened, setOpened] = useState<Record<string, LocalFile | null>>({});
  useEffect(() => {
    void files
      .open(path)
      .catch(() => null)
      .then((file) => setOpened({ [path]: file }));
  }, [path]);
  return opened[path];
}
