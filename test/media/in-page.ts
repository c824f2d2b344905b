import { videoEngine } from '@/media';
import { files } from '@/platform/files';

/** The file that the test chose in the page's picker. */
function picked() {
  const blob = document.querySelector('input')!.files![0];
  return { uri: URL.createObjectURL(blob), blob };
}

export const app = { videoEngine, files, picked };

window.app = app;
