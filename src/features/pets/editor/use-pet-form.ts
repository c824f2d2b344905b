import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { changeSettings } from '@/features/settings/store';
import { goBack } from '@/ui/go-back';
import { haptics } from '@/ui/haptics';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { addPet, changePet, type Pet } from '../store';
import {
  changesBetween,
  draftOf,
  errorsOf,
  profileOf,
  type Draft,
  type DraftErrors,
} from './draft';

interface PetForm {
  draft: Draft;
  setDraft: (draft: Draft) => void;
  errors: DraftErrors | null;
  status: 'editing' | 'refused' | 'saving' | 'saved';
  save: () => Promise<void>;
}

/** Edits `pet`, or a new one, and moves on once it is saved. */
export function usePetForm(pet?: Pet): PetForm {
  const { t } = useLingui();
  const [{ id, initial }] = useState(() => ({
    id: pet?.id ?? randomUUID(),
    initial: draftOf(pet),
  }));
  const [draft, setDraft] = useState(initial);
  const [status, setStatus] = useState<PetForm['status']>('editing');
  const errors = errorsOf(draft);
  const changes = changesBetween(initial, draft);

  useLeaveGuard(status !== 'saved' && Object.keys(changes).length > 0, {
    title: t`Discard your changes?`,
  });

  // Leaving waits for the render in which the guard has stood down.
  const moveOn = useEffectEvent(() => {
    if (draft.personality) goBack();
    else router.replace({ pathname: '/quiz', params: { petId: id } });
  });
  useEffect(() => {
    if (status === 'saved') moveOn();
  }, [status]);

  async function save(): Promise<void> {
    if (errors) {
      haptics.error();
      return setStatus('refused');
    }
    setStatus('saving');
    const saved = await (pet ? changePet(id, changes) : addPet(id, profileOf(draft)));
    if (saved && !pet) await changeSettings({ activePetId: id });
    setStatus(saved ? 'saved' : 'editing');
  }

  return { draft, setDraft, errors, status, save };
}
