/**
 * What iOS says when it asks for a permission, by Info.plist key. Android words its own prompts.
 * The app's config reads this without Babel, so a comment marks each message in place of a macro.
 */
export const PROMPTS = [
  /* i18n */ {
    id: 'NSCameraUsageDescription',
    message:
      'The camera reads your pet’s posture to show what it might be thinking. The picture stays on this device.',
  },
  /* i18n */ {
    id: 'NSMicrophoneUsageDescription',
    message: 'The microphone adds sound to the clips you record.',
  },
  /* i18n */ {
    id: 'NSPhotoLibraryUsageDescription',
    message: 'The video you pick is captioned on this device and never uploaded.',
  },
  /* i18n */ {
    id: 'NSPhotoLibraryAddUsageDescription',
    message: 'This lets you save your captioned clips to your album.',
  },
];
