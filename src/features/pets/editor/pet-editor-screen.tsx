import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';

import { PERSONALITY_LABELS } from '@/i18n/labels';
import { PetAvatar } from '@/ui/art/pet-avatar';
import { Button } from '@/ui/button';
import { useReducedMotion } from '@/ui/motion';
import { Row, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/tokens';

import { MissingPet } from '../missing-pet';
import { PersonalitySheet } from '../personality-sheet';
import { usePet, type Pet } from '../store';
import { BreedList } from './breed-list';
import { MAX_LENGTH, withSpecies, type Draft } from './draft';
import { SpeciesPicker } from './species-picker';
import { usePetForm } from './use-pet-form';

export function PetEditorScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const pet = usePet(id);
  const title = id ? t`Edit pet` : t`New pet`;
  return id && !pet ? <MissingPet title={title} /> : <PetEditor key={id} title={title} pet={pet} />;
}

function PetEditor({ title, pet }: { title: string; pet?: Pet }): ReactNode {
  const { t } = useLingui();
  const { draft, setDraft, errors, status, save } = usePetForm(pet);
  const [browsing, setBrowsing] = useState(false);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const page = useRef<ScrollView>(null);
  const nameInput = useRef<TextInput>(null);
  const breedInput = useRef<TextInput>(null);

  function tooLong(field: keyof typeof MAX_LENGTH): string | undefined {
    const limit = MAX_LENGTH[field];
    const excess = errors?.excess[field];
    if (!excess) return undefined;
    return t`${plural(excess, { one: '# character', other: '# characters' })} too many. The limit is ${limit}.`;
  }

  function submit(): void {
    if (errors)
      (errors.nameMissing || errors.excess.name ? nameInput : breedInput).current?.focus();
    void save();
  }

  return (
    <Screen
      title={title}
      scrollRef={page}
      footer={
        <Button label={t`Save`} busy={status === 'saving' || status === 'saved'} onPress={submit} />
      }
    >
      <SpeciesPicker
        value={draft.species}
        personality={draft.personality}
        onChange={(species) => setDraft(withSpecies(draft, species))}
      />
      <TextField
        ref={nameInput}
        label={t`Name`}
        value={draft.name}
        error={
          status === 'refused' && errors?.nameMissing ? t`Enter your pet's name.` : tooLong('name')
        }
        {...PROPER_NOUN}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(name) => setDraft({ ...draft, name })}
        onFocus={() => setBrowsing(false)}
        onSubmitEditing={() => breedInput.current?.focus()}
      />
      <View
        // While the list is open the field sits at the top, and stays there as the list shrinks.
        style={[styles.breed, browsing && { minHeight: height }]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (browsing) page.current?.scrollTo({ y: layout.y - space.xs, animated });
        }}
      >
        <TextField
          ref={breedInput}
          label={t`Breed (optional)`}
          placeholder={t`Search or type your own`}
          icon="search"
          value={draft.breed}
          error={tooLong('breed')}
          {...PROPER_NOUN}
          enterKeyHint="done"
          onChangeText={(breed) => setDraft({ ...draft, breed })}
          onFocus={() => setBrowsing(true)}
          onSubmitEditing={() => setBrowsing(false)}
        />
        {browsing && !errors?.excess.breed && (
          <BreedList
            species={draft.species}
            query={draft.breed}
            onPick={(breed) => {
              setDraft({ ...draft, breed });
              setBrowsing(false);
              Keyboard.dismiss();
            }}
          />
        )}
      </View>
      <PersonalityField draft={draft} onChange={setDraft} />
    </Screen>
  );
}

/** Absent until there is a personality, since Save then leads to the quiz. */
function PersonalityField({
  draft,
  onChange,
}: {
  draft: Draft;
  onChange: (draft: Draft) => void;
}): ReactNode {
  const { t } = useLingui();
  const [picking, setPicking] = useState(false);
  const { species, personality } = draft;
  if (!personality) return null;
  return (
    <>
      <RowGroup title={t`Personality`}>
        <Row
          label={t(PERSONALITY_LABELS[personality])}
          leading={<PetAvatar species={species} personality={personality} size={40} />}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      <PersonalitySheet
        visible={picking}
        pet={draft}
        onPick={(picked) => onChange({ ...draft, personality: picked })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const PROPER_NOUN = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

const styles = StyleSheet.create({ breed: { gap: space.s } });
