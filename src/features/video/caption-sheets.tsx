import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { POSTURE_LABELS } from '@/i18n/labels';
import { MAX_CAPTION_LENGTH } from '@/pipeline/captions/timeline';
import type { ShownCaption } from '@/pipeline/types';
import { Button } from '@/ui/button';
import { ChoiceRow, RowGroup } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import type { CaptionEdits } from './use-caption-edits';

interface CaptionSheetProps {
  caption: ShownCaption;
  edits: CaptionEdits;
  onClosed: () => void;
}

export function SwapSheet({ caption, edits, onClosed }: CaptionSheetProps): ReactNode {
  const { t } = useLingui();
  const [visible, setVisible] = useState(true);
  return (
    <Sheet
      visible={visible}
      title={t`Swap the caption`}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
    >
      <RowGroup role="radiogroup" title={t(POSTURE_LABELS[caption.posture])}>
        {edits.linesFor(caption).map((line) => (
          <ChoiceRow
            key={line.templateId}
            label={line.text}
            selected={line.text === caption.text}
            onPress={() => {
              if (line.text !== caption.text) edits.change(caption, line);
              setVisible(false);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function RewordSheet({ caption, edits, onClosed }: CaptionSheetProps): ReactNode {
  const { t } = useLingui();
  const [visible, setVisible] = useState(true);
  const [typed, setTyped] = useState(caption.text);
  const [triedToSave, setTriedToSave] = useState(false);
  const [triedToClose, setTriedToClose] = useState(false);
  const text = typed.replace(/[\t\r\n ]+/g, ' ').trim();
  const length = countGraphemes(text);
  const isChanged = text !== caption.text;
  const close = (): void => setVisible(false);

  let error: string | undefined;
  if (length > MAX_CAPTION_LENGTH)
    error = t`A bubble holds ${MAX_CAPTION_LENGTH} characters, and this is ${length}.`;
  if (length === 0 && triedToSave) error = t`Write a few words.`;

  function save(): void {
    setTriedToSave(true);
    if (length === 0 || length > MAX_CAPTION_LENGTH) return;
    if (isChanged) edits.change(caption, { text });
    close();
  }

  // A stray tap beside the sheet must not throw the new words away.
  const onClose = isChanged && length > 0 && !triedToClose ? () => setTriedToClose(true) : close;

  return (
    <Sheet visible={visible} title={t`Reword the caption`} onClose={onClose} onClosed={onClosed}>
      <TextField
        autoFocus
        multiline
        numberOfLines={3}
        label={t`Caption`}
        value={typed}
        onChangeText={setTyped}
        hint={`${length} / ${MAX_CAPTION_LENGTH}`}
        error={error}
      />
      <Button label={t`Save`} onPress={save} />
      {triedToClose && <Button kind="danger" label={t`Discard`} onPress={close} />}
    </Sheet>
  );
}
