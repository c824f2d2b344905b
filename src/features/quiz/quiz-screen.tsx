import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { MissingPet } from '@/features/pets/missing-pet';
import { PersonalitySheet } from '@/features/pets/personality-sheet';
import { changePet, usePet, type Pet } from '@/features/pets/store';
import type { Personality } from '@/pipeline/types';
import { PetStage } from '@/ui/art/pet-stage';
import { BulbProgress } from '@/ui/bulbs';
import { Button, ButtonRow } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { GroupTitle } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

import { QuestionCard } from './question-card';
import { QUESTIONS } from './questions';
import { QuizResult } from './quiz-result';
import { winnerOf } from './score';
import { useSystemBack } from './use-system-back';

interface Progress {
  step: number;
  answers: Personality[];
  result?: Personality;
}

/** The stage gets what height is left, if that is enough, once a question and its answers fit. */
const QUESTION_HEIGHT = 650;
const STAGE_HEIGHT = { min: 110, max: 240 };

const START: Progress = { step: 0, answers: [] };

export function QuizScreen(): ReactNode {
  const { t } = useLingui();
  const pet = usePet(useLocalSearchParams<{ petId?: string }>().petId);
  const title = t`Personality quiz`;
  return pet ? <Quiz key={pet.id} title={title} pet={pet} /> : <MissingPet title={title} />;
}

function Quiz({ title, pet }: { title: string; pet: Pet }): ReactNode {
  const { t } = useLingui();
  const [{ step, answers, result }, setProgress] = useState(START);
  const [picking, setPicking] = useState(false);
  const [saving, setSaving] = useState(false);
  const page = useRef<ScrollView>(null);
  const stageHeight = Math.min(STAGE_HEIGHT.max, useWindowDimensions().height - QUESTION_HEIGHT);
  const questions = QUESTIONS[pet.species];

  function answer(personality: Personality): void {
    const given = Object.assign([...answers], { [step]: personality });
    if (step + 1 < questions.length) setProgress({ step: step + 1, answers: given });
    else setProgress({ step, answers: given, result: winnerOf(given) });
  }

  function stepBack(): void {
    if (result) setProgress({ step, answers });
    else if (step > 0) setProgress({ step: step - 1, answers });
    else goBack();
  }

  async function finish(): Promise<void> {
    setSaving(true);
    if (await changePet(pet.id, { personality: result })) goBack();
    else setSaving(false);
  }

  useSystemBack(stepBack);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [step, result]);

  const footer = result && (
    <ButtonRow>
      <Button kind="secondary" label={t`Retake`} onPress={() => setProgress(START)} />
      <Button label={t`Done`} busy={saving} onPress={finish} />
    </ButtonRow>
  );

  return (
    <Screen title={title} onBack={stepBack} footer={footer} scrollRef={page}>
      {result ? (
        <QuizResult pet={{ ...pet, personality: result }} />
      ) : (
        <>
          {/* The pet acts out the answer just given. */}
          {stageHeight >= STAGE_HEIGHT.min && (
            <PetStage
              species={pet.species}
              personality={answers[step - 1] ?? null}
              height={stageHeight}
            />
          )}
          <QuizProgress number={step + 1} count={questions.length} />
          <QuestionCard
            key={step}
            question={questions[step]}
            earlier={answers[step]}
            onAnswer={answer}
          />
          <Button
            kind="quiet"
            label={t`Pick from a list instead`}
            onPress={() => setPicking(true)}
            style={styles.last}
          />
        </>
      )}
      <PersonalitySheet
        visible={picking}
        pet={pet}
        onPick={(picked) => setProgress({ step, answers, result: picked })}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}

function QuizProgress({ number, count }: { number: number; count: number }): ReactNode {
  const { t } = useLingui();
  const label = t`Question ${number} of ${count}`;
  return (
    <View style={styles.progress}>
      <GroupTitle aria-hidden>{label}</GroupTitle>
      <BulbProgress label={label} value={number / count} count={count} />
    </View>
  );
}

const styles = StyleSheet.create({
  last: { marginTop: 'auto' },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
});
