import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { deleteClipsOfPet, useClipCount } from '@/features/clips/store';
import { forgetDeck } from '@/features/overlay/deck-store';
import { changeSettings, useSettings } from '@/features/settings/store';
import { asTyped } from '@/i18n/as-typed';
import { choose } from '@/ui/dialog';
import { haptics } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

import { petCollection, type Pet } from './store';

/** Gives the function that opens a pet's menu and carries out what is chosen. */
export function usePetMenu(pet: Pet): () => Promise<void> {
  const { t } = useLingui();
  const clipCount = useClipCount(pet.id);
  const name = asTyped(pet.name);

  function askToDelete(): Promise<'pet' | 'pet-and-clips' | null> {
    const question = { title: t`Delete ${name}?`, followUp: true };
    if (clipCount === 0) {
      const options = [{ value: 'pet' as const, label: t`Delete`, destructive: true }];
      return choose({ ...question, message: t`This can't be undone.`, options });
    }
    return choose({
      ...question,
      message: t`${plural(clipCount, {
        one: 'This pet has # clip. If you keep it, it will show as “Unknown pet”.',
        other: 'This pet has # clips. If you keep them, they will show as “Unknown pet”.',
      })}`,
      options: [
        { value: 'pet', label: t`Delete pet, keep clips`, destructive: true },
        { value: 'pet-and-clips', label: t`Delete pet and clips`, destructive: true },
      ],
    });
  }

  async function deletePet(): Promise<void> {
    const what = await askToDelete();
    if (!what) return;
    try {
      if (what === 'pet-and-clips') await deleteClipsOfPet(pet.id);
    } catch {
      return showToast(t`Some clips couldn't be deleted. Try again.`, 'error');
    }
    if (!(await petCollection.remove(pet.id))) return;
    await forgetDeck(pet.id);
    if (useSettings.getState().activePetId === pet.id) await changeSettings({ activePetId: null });
  }

  return async () => {
    haptics.tap();
    const choice = await choose({
      title: pet.name,
      options: [
        { value: 'edit', label: t`Edit`, icon: 'edit' },
        { value: 'quiz', label: t`Personality quiz`, icon: 'star' },
        { value: 'delete', label: t`Delete`, icon: 'trash', destructive: true },
      ],
    });
    if (choice === 'edit') router.navigate({ pathname: '/pet', params: { id: pet.id } });
    if (choice === 'quiz') router.navigate({ pathname: '/quiz', params: { petId: pet.id } });
    if (choice === 'delete') await deletePet();
  };
}
