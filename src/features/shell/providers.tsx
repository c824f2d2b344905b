import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { ReactNode } from 'react';

import { DialogHost } from '@/ui/dialog';
import { ToastHost } from '@/ui/toast';

import { useStorageToasts } from './use-storage-toasts';

/** What every screen relies on: its language, dialogs, toasts, and word of a failed save. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  useStorageToasts();
  return (
    <I18nProvider i18n={i18n}>
      {children}
      <DialogHost />
      <ToastHost />
    </I18nProvider>
  );
}
