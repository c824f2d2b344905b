import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';

import { Button } from './button';
import type { IconName } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; icon?: IconName; destructive?: boolean }[];
}

interface Dialog {
  /** Stays after the answer, so that the sheet is not empty as it leaves. */
  question?: Question<unknown>;
  /** Set while the question is open. */
  resolve?: (option: number | null) => void;
}

const useDialog = create<Dialog>(() => ({}));

function answer(option: number | null): void {
  useDialog.getState().resolve?.(option);
  useDialog.setState({ resolve: undefined });
}

/** Answers the open question, if there is one, with Cancel. */
export function cancelDialog(): void {
  answer(null);
}

/** Asks the user to pick an option. Cancelling gives null. */
export function choose<const Value>(question: Question<Value>): Promise<Value | null> {
  cancelDialog();
  return new Promise((resolve) => {
    useDialog.setState({
      question,
      resolve: (option) => resolve(option === null ? null : question.options[option].value),
    });
  });
}

interface Confirmation {
  title: string;
  message?: string;
  action: string;
  destructive?: boolean;
}

export async function confirm({ action, destructive, ...words }: Confirmation): Promise<boolean> {
  const options = [{ value: true, label: action, destructive }];
  return (await choose({ ...words, options })) ?? false;
}

export function DialogHost(): ReactNode {
  const { t } = useLingui();
  const { question, resolve } = useDialog();
  useEffect(() => cancelDialog, []);
  if (!question) return null;

  return (
    <Sheet visible={resolve !== undefined} title={question.title} onClose={cancelDialog}>
      {question.message ? <Text tone="muted">{question.message}</Text> : null}
      {question.options.map(({ label, icon, destructive }, option) => (
        <Button
          key={question.title + label}
          kind={destructive ? 'danger' : 'secondary'}
          icon={icon}
          label={label}
          onPress={() => answer(option)}
        />
      ))}
      <Button kind="quiet" label={t`Cancel`} onPress={cancelDialog} />
    </Sheet>
  );
}
