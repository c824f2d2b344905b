import { videoEngine } from '@/media';
import { files } from '@/platform/files';

/** The file that the test chose in the page's picker. */
function picked() {
  const blob = document.querySelector('input')!.files![0];
  return { uri: URL.createObjectURL(blob), blob };
}

const app = { videoEngine, files, picked };

declare global {
  interface Window {
    app: typeof app;
  }
}

window.app = app;
