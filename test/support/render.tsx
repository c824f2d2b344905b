import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Providers } from '@/features/shell/providers';
import { activateLocale } from '@/i18n/activate';
import type { Locale } from '@/pipeline/types';

/** Renders with the app's language, dialogs and toasts, and gives a simulated user. */
export async function renderScreen(ui: ReactElement, { locale = 'en' }: { locale?: Locale } = {}) {
  await act(() => activateLocale(locale));
  const rendered = render(ui, { wrapper: Providers });
  await act(async () => undefined);
  return { ...rendered, user: userEvent.setup() };
}
