import type { ReactElement } from 'react';

import { video } from './zoomed-video.web';

function adoptVideo(host: HTMLDivElement): () => void {
  host.append(video);
  return () => host.replaceChildren();
}

/** Covers its parent with what the open camera sees. */
export function CameraPreview(): ReactElement {
  return <div ref={adoptVideo} style={{ position: 'absolute', inset: 0, display: 'flex' }} />;
}
