import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { preloadBubbles } from '@/features/overlay/bubble-pictures';
import { useVoice } from '@/features/overlay/use-voice';
import type { Pet } from '@/features/pets/pet';
import { useActivePet } from '@/features/pets/store';
import { useLocale } from '@/features/settings/store';
import { goBack } from '@/ui/go-back';

import { CaptionEditor, type CaptionEditorProps } from './caption-editor';
import { CannotOpen, NothingChosen, Opening } from './interludes';
import { closeAlbum, useAlbum } from './open-album';
import { useProbe } from './use-probe';

export function VideoScreen(): ReactNode {
  const pet = useActivePet();
  const dismissed = useAlbum(({ choice }) => choice === 'dismissed');

  useEffect(() => {
    void preloadBubbles();
    return closeAlbum;
  }, []);
  useEffect(() => {
    if (dismissed) goBack();
  }, [dismissed]);

  return pet ? <AlbumChoice pet={pet} /> : <Redirect href="/" />;
}

function AlbumChoice({ pet }: { pet: Pet }): ReactNode {
  const { picking, choice } = useAlbum();
  const voice = useVoice(pet, useLocale());

  if (typeof choice === 'object' && 'video' in choice) {
    const { video } = choice;
    return voice ? <Chosen key={video.uri} video={video} pet={pet} voice={voice} /> : <Opening />;
  }
  if (picking) return <Opening />;
  return typeof choice === 'object' ? <CannotOpen error={choice.error} /> : <NothingChosen />;
}

function Chosen(props: Omit<CaptionEditorProps, 'info'>): ReactNode {
  const probe = useProbe(props.video);
  if (!probe) return <Opening />;
  return 'info' in probe ? (
    <CaptionEditor {...props} info={probe.info} />
  ) : (
    <CannotOpen error={probe.error} />
  );
}
