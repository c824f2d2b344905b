import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { haptics } from '@/ui/haptics';
import { Sheet, type SheetControl } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { typeface } from '@/ui/typeface';

import { restore } from './actions';
import { parseRestoreCode } from './restore-code';
import { PROBLEMS } from './wording';

const MALFORMED = msg`A restore code has 24 letters and digits. Check for a typo.`;

export function RestoreSheet({
  onRestored,
  ...control
}: SheetControl & { onRestored: () => void }): ReactNode {
  const { t } = useLingui();
  // Kept while the sheet is closed, so a stray tap outside it loses no typing.
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<MessageDescriptor>();
  const [busy, setBusy] = useState(false);

  function refuse(reason: MessageDescriptor): void {
    haptics.error();
    setError(reason);
  }

  async function submit(): Promise<void> {
    if (busy) return;
    const id = parseRestoreCode(typed);
    if (!id) return refuse(MALFORMED);
    setError(undefined);
    setBusy(true);
    const outcome = await restore(id);
    setBusy(false);
    if (outcome !== 'answered') return refuse(PROBLEMS[outcome]);
    setTyped('');
    control.onClose();
    onRestored();
  }

  return (
    <Sheet {...control} title={t`Restore Premium`}>
      <TextField
        label={t`Restore code`}
        hint={t`It is on the Premium screen of the device where you subscribed.`}
        error={error && t(error)}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void submit()}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        // Condensed, so that a whole code shows on a small phone.
        style={typeface.display}
      />
      <Button label={t`Restore`} busy={busy} onPress={() => void submit()} />
    </Sheet>
  );
}
