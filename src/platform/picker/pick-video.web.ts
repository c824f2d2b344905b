import type { PickVideo } from './types';

// Not expo-image-picker: it judges a file by its name, and loads it in a player before it answers.
export const pickVideo: PickVideo = async () => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'video/*',
    hidden: true,
  });
  document.body.append(input);
  await new Promise((closed) => {
    input.addEventListener('change', closed);
    input.addEventListener('cancel', closed);
    input.click();
  });
  input.remove();

  const blob = input.files?.[0];
  if (!blob) return null;
  // The URL refers to the user's own file, so there is no copy to free. Revoking it would fail a
  // player's pending reads.
  return { uri: URL.createObjectURL(blob), blob, release: async () => {} };
};
