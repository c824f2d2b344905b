import { Linking } from 'react-native';
import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';

let prompting = false;

/** Android reports the app as in the background while one of its prompts shows. */
export function isPrompting(): boolean {
  return prompting;
}

async function obtain(status: PermissionStatus, ask: () => Promise<boolean>): Promise<boolean> {
  if (status !== 'not-determined') return status === 'authorized';
  prompting = true;
  try {
    return await ask();
  } finally {
    prompting = false;
  }
}

export function obtainCamera(): Promise<boolean> {
  return obtain(VisionCamera.cameraPermissionStatus, () => VisionCamera.requestCameraPermission());
}

export function obtainMicrophone(): Promise<boolean> {
  return obtain(VisionCamera.microphonePermissionStatus, () =>
    VisionCamera.requestMicrophonePermission(),
  );
}

export const openSystemSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** A phone's permissions change only while the app is away, and coming back reopens the camera. */
export const onCameraPermissionChange: (callback: () => void) => () => void = () => () => undefined;
