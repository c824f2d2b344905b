import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { create } from 'zustand';

import { Button } from './button';
import type { IconName } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

const DOUBLE_TAP_MS = 500;

interface Question<Value> {
  title: string;
  message?: string;
  /** It takes another question's place, so it must not catch the second half of a double tap. */
  followUp?: boolean;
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
      <Options key={question.title} {...question} />
      <Button kind="quiet" label={t`Cancel`} onPress={cancelDialog} />
    </Sheet>
  );
}

function Options({ options, followUp }: Question<unknown>): ReactNode {
  const [waiting, setWaiting] = useState(followUp);
  useEffect(() => {
    if (!followUp) return;
    const timer = setTimeout(() => setWaiting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [followUp]);

  return options.map(({ label, icon, destructive }, option) => (
    <Button
      key={label}
      kind={destructive ? 'danger' : 'secondary'}
      icon={icon}
      label={label}
      disabled={waiting}
      onPress={() => answer(option)}
    />
  ));
}
