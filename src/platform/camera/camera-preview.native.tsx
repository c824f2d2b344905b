import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraPreviewOutput,
  NativePreviewView,
  VisionCamera,
} from 'react-native-vision-camera';

export const previewOutput: CameraPreviewOutput = VisionCamera.createPreviewOutput();

/** Covers its parent with what the open camera sees. */
export function CameraPreview(): ReactElement {
  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={previewOutput}
      resizeMode="cover"
      // Android's default, a SurfaceView, is neither clipped nor moved by a screen's transition.
      implementationMode="compatible"
    />
  );
}
