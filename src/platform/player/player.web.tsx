import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { PlayerProps } from './types';

// Not expo-video: it drops the promise of `play()`, so a blocked autoplay is an uncaught error.
export function Player({
  uri,
  ref,
  onRunningChange,
  onTime,
  onEnd,
  onError,
}: PlayerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [running, setRunning] = useState(false);

  // A removed element keeps reading its file, which may be deleted, until it is unloaded.
  // This precedes `useImperativeHandle`, because setting `src` cancels an earlier `play()`.
  useLayoutEffect(() => {
    const element = video.current!;
    element.src = uri;
    return () => {
      element.removeAttribute('src');
      element.load();
    };
  }, [uri]);

  useImperativeHandle(
    ref,
    () => ({
      // Refused, or overtaken by a pause, it stays paused. A bad file raises `error` as well.
      play: () => video.current?.play().catch(() => setRunning(false)),
      pause: () => video.current?.pause(),
      seek(timeMs) {
        if (video.current) video.current.currentTime = timeMs / 1000;
      },
    }),
    [],
  );

  // `timeupdate` comes only four times a second, but it goes on in a hidden tab.
  useEffect(() => {
    if (!running) return;
    let frame = requestAnimationFrame(function tick() {
      frame = requestAnimationFrame(tick);
      if (video.current) onTime(video.current.currentTime * 1000);
    });
    return () => cancelAnimationFrame(frame);
  }, [running, onTime]);

  function report(isRunning: boolean): void {
    setRunning(isRunning);
    onRunningChange(isRunning);
  }

  return (
    <video
      ref={video}
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      aria-hidden
      onPlaying={() => report(true)}
      onPause={() => report(false)}
      onTimeUpdate={({ currentTarget }) => onTime(currentTarget.currentTime * 1000)}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
