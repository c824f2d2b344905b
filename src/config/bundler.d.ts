/// <reference types="expo/types" />

// What Metro gives for an imported asset: a handle for expo-asset, expo-font or an image.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}
declare module '*.html' {
  const asset: number;
  export default asset;
}
declare module '*.png' {
  const asset: number;
  export default asset;
}
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
