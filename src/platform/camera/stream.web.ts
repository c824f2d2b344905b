import { CameraError, type CameraProblem, type Facing } from './types';

const PROBLEM_OF_ERROR: Record<string, CameraProblem | undefined> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  NotReadableError: 'busy',
  // Firefox's name for a camera that another program holds.
  AbortError: 'busy',
};

const FACING_MODES = { back: 'environment', front: 'user' };

/** Webcams do not say which way they face, so the first serves as back and the last as front. */
async function sourceOf(facing: Facing): Promise<MediaTrackConstraints> {
  const facingMode = FACING_MODES[facing];
  const cameras = (await navigator.mediaDevices.enumerateDevices())
    .filter(({ kind }) => kind === 'videoinput')
    .map((device) => (device as Partial<InputDeviceInfo>).getCapabilities?.() ?? {});
  const webcam = cameras.filter((each) => !each.facingMode?.length).at(facing === 'back' ? 0 : -1);
  return webcam?.deviceId && !cameras.some((each) => each.facingMode?.includes(facingMode))
    ? { deviceId: { exact: webcam.deviceId } }
    : { facingMode };
}

export async function openStream(
  facing: Facing,
): Promise<{ stream: MediaStream; mirrored: boolean }> {
  if (!isSecureContext) throw new CameraError('unsupported');
  const video = { ...(await sourceOf(facing)), width: 1280, height: 720, frameRate: 30 };
  const stream = await navigator.mediaDevices.getUserMedia({ video }).catch((error: Error) => {
    throw new CameraError(PROBLEM_OF_ERROR[error.name] ?? 'failed');
  });
  const { facingMode } = stream.getVideoTracks()[0].getSettings();
  return { stream, mirrored: (facingMode || FACING_MODES[facing]) === 'user' };
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
