/** A browser's prompts never hide the page. */
export function isPrompting(): boolean {
  return false;
}

/** A page cannot open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | undefined = undefined;

/** Calls back when the camera's permission changes in the browser's settings, until unsubscribed. */
export function onCameraPermissionChange(callback: () => void): () => void {
  const watching = new AbortController();
  navigator.permissions.query({ name: 'camera' }).then(
    (permission) => {
      let before = permission.state;
      const onChange = (): void => {
        // From 'prompt' it is the answer to our own question, which is already being handled.
        if (before !== 'prompt') callback();
        before = permission.state;
      };
      permission.addEventListener('change', onChange, { signal: watching.signal });
    },
    // Firefox before 132 does not know this permission's name. "Try again" serves there.
    () => undefined,
  );
  return () => watching.abort();
}
