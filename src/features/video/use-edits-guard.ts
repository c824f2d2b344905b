import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirm } from '@/ui/dialog';

/**
 * Asks before the screen is left with edits that are in no clip. The function that it returns puts
 * the same question before any other step.
 */
export function useEditsGuard(hasEdits: boolean): (step: () => unknown) => Promise<void> {
  const { t } = useLingui();
  const navigation = useNavigation();

  async function guard(step: () => unknown): Promise<void> {
    const question = {
      title: t`Discard your caption edits?`,
      message: t`They are kept only in an exported clip.`,
      action: t`Discard`,
      destructive: true,
    };
    if (!hasEdits || (await confirm(question))) step();
  }

  usePreventRemove(hasEdits, ({ data }) => void guard(() => navigation.dispatch(data.action)));
  return guard;
}
