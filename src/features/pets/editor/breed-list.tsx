import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useLocale } from '@/features/settings/store';
import { asTyped } from '@/i18n/as-typed';
import type { Species } from '@/pipeline/types';
import { Row, RowGroup } from '@/ui/row';

import { isListedBreed, searchBreeds } from '../breeds/search';

interface BreedListProps {
  species: Species;
  query: string;
  onPick: (breed: string) => void;
}

export function BreedList({ species, query, onPick }: BreedListProps): ReactNode {
  const { t } = useLingui();
  const breeds = searchBreeds(species, useLocale(), query);
  const own = query.trim();
  const typed = asTyped(own);

  return (
    <RowGroup role="group" label={t`Suggestions`}>
      {breeds.map((breed) => (
        <Row key={breed} label={breed} trailing={null} onPress={() => onPick(breed)} />
      ))}
      {own !== '' && !isListedBreed(species, own) && (
        <Row
          icon="edit"
          tone="accent"
          label={t`Use “${typed}”`}
          trailing={null}
          onPress={() => onPick(own)}
        />
      )}
    </RowGroup>
  );
}
