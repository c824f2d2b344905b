import { Asset } from 'expo-asset';
import { createRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';
import pageAsset from '@generated/engine/page.html';
import { files } from '@/platform/files';
import { modelFileUrl } from '@/platform/models/model-files';
import { textPort } from '../ports';
import { CHUNK_BYTES, type ModelCalls } from '../protocol';
import type { StartHost } from './types';

const useWebView = create<{ element: ReactElement | null }>(() => ({ element: null }));

let hostCount = 0;

/** A `file://` URL, which both engines count as secure, as WebCodecs requires. */
async function pageUrl(): Promise<string> {
  const [{ localUri }] = await Asset.loadAsync(pageAsset);
  if (!localUri) throw new Error("The engine's page is not in the app's bundle");
  return localUri;
}

const calls: ModelCalls = {
  async model(name, start) {
    const reader = await files.openReader({ uri: await modelFileUrl(name) });
    return reader.read(start, start + CHUNK_BYTES).finally(reader.close);
  },
};

export const startHost: StartHost = (onDeath) => {
  const view = createRef<WebView>();
  // A web view whose process has died stays blank, so each host has a new one.
  const key = ++hostCount;
  let deliver: (text: string) => void;
  let stopped = false;

  const webViewOf = (uri: string): ReactElement => (
    <WebView
      key={key}
      ref={view}
      source={{ uri }}
      allowFileAccess
      // An address that is not on this list would be handed to the system's browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      onMessage={({ nativeEvent }) => deliver(nativeEvent.data)}
      onError={({ nativeEvent }) => onDeath(nativeEvent.description)}
      onContentProcessDidTerminate={() => onDeath()}
      onRenderProcessGone={() => onDeath()}
    />
  );

  pageUrl().then((uri) => {
    if (!stopped) useWebView.setState({ element: webViewOf(uri) });
  }, onDeath);

  return {
    port: textPort(
      (text) => view.current?.postMessage(text),
      (listener) => (deliver = listener),
    ),
    calls,
    stop() {
      stopped = true;
      useWebView.setState({ element: null });
    },
  };
};

/**
 * Mount once at the root, outside the navigator and any Suspense: on iOS `display: 'none'` on an
 * ancestor destroys a web view, and one that is in no window stops running script.
 */
export function VideoEngineHost(): ReactElement | null {
  const { element } = useWebView();
  return (
    element && (
      <View style={styles.unseen} aria-hidden>
        {element}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
