import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerProps } from './types';

export function Player({ uri, ref, ...events }: PlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    // Reading `currentTime` instead would block on Android's main thread.
    created.timeUpdateEventInterval = 1 / 30;
    // AirPlay would send the video over the network.
    created.allowsExternalPlayback = false;
  });

  useImperativeHandle(
    ref,
    () => ({
      play: () => player.play(),
      pause: () => player.pause(),
      seek: (timeMs) => Object.assign(player, { currentTime: timeMs / 1000 }),
    }),
    [player],
  );

  useEventListener(player, 'playingChange', ({ isPlaying }) => events.onRunningChange(isPlaying));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => events.onTime(currentTime * 1000));
  useEventListener(player, 'playToEnd', events.onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') events.onError();
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
