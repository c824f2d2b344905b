/// <reference types="expo/types" />

// What Metro gives for an imported asset: a handle for expo-asset, expo-font or an image.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}
declare module '*.html' {
  export { default } from '*.tflite';
}
declare module '*.png' {
  export { default } from '*.tflite';
}
declare module '*.ttf' {
  export { default } from '*.tflite';
}
declare module '*.wasm' {
  export { default } from '*.tflite';
}
