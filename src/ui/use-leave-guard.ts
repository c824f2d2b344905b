import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { confirm } from './dialog';
import { goBack } from './go-back';
import { holdPage } from './hold-page';

/**
 * Asks before a screen with unsaved work is left, by button or by gesture. The function that it
 * returns puts the same question before any other step.
 */
export function useLeaveGuard(
  unsaved: boolean,
  question: { title: string; message?: string },
): (step: () => void) => Promise<void> {
  const { t } = useLingui();
  const navigation = useNavigation();

  async function guard(step: () => void): Promise<void> {
    if (!unsaved || (await confirm({ ...question, action: t`Discard`, destructive: true }))) step();
  }

  usePreventRemove(unsaved, ({ data }) => void guard(() => navigation.dispatch(data.action)));
  useEffect(() => (unsaved ? holdPage(goBack) : undefined), [unsaved]);
  return guard;
}
