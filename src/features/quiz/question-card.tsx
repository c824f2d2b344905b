import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Personality } from '@/pipeline/types';
import { haptics } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { LiveRegion } from '@/ui/live-region';
import { Reveal } from '@/ui/motion';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { durationMs, radius, space, stage, TOUCH_TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { Question } from './questions';

const LETTERS = 'ABCDEF';
const STAGGER_MS = 30;

interface QuestionCardProps {
  question: Question;
  /** The answer given before, when the user has come back to this question. */
  earlier?: Personality;
  onAnswer: (answer: Personality) => void;
}

export function QuestionCard({ question, earlier, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useLingui();
  const prompt = t(question.prompt);
  const [picked, setPicked] = useState<Personality>();

  // The pause shows the choice, and keeps a double tap from answering the next question too.
  const submit = useEffectEvent(onAnswer);
  useEffect(() => {
    if (!picked) return;
    const pause = setTimeout(() => submit(picked), durationMs.slow);
    return () => clearTimeout(pause);
  }, [picked]);

  return (
    <>
      <LiveRegion message={prompt}>
        <Text role="heading" aria-level={2} variant="heading">
          {prompt}
        </Text>
      </LiveRegion>
      <View role="radiogroup" aria-label={prompt} style={styles.answers}>
        {question.answers.map(([personality, words], place) => (
          <Reveal key={personality} from="left" delayMs={place * STAGGER_MS}>
            <Answer
              letter={LETTERS[place]}
              label={t(words)}
              chosen={personality === (picked ?? earlier)}
              onPress={() => {
                haptics.select();
                setPicked(personality);
              }}
            />
          </Reveal>
        ))}
      </View>
    </>
  );
}

interface AnswerProps {
  letter: string;
  label: string;
  chosen: boolean;
  onPress: () => void;
}

function Answer({ letter, label, chosen, onPress }: AnswerProps): ReactNode {
  const { surface, line } = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.answer, { backgroundColor: surface, borderColor: line }, chosen && styles.lit]}
    >
      <View style={styles.letter}>
        {chosen ? (
          <Icon name="check" color={stage.bulb} />
        ) : (
          <Text variant="heading" style={{ color: stage.bulb }}>
            {letter}
          </Text>
        )}
      </View>
      <Text style={[styles.label, chosen && { color: stage.ink }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answers: { gap: space.s },
  answer: { flexDirection: 'row', borderRadius: radius.tight, borderWidth: 1, overflow: 'hidden' },
  lit: { backgroundColor: stage.bulb, borderColor: stage.bulb },
  letter: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: stage.velvet,
  },
  label: { flex: 1, alignSelf: 'center', padding: space.m },
});
