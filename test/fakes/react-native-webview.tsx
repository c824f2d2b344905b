/**
 * A web view that really loads its page, in Chromium. Loading rules and messages follow
 * RNCWebViewImpl.m and RNCWebViewManagerImpl.kt, and only strings pass between the two sides.
 */
import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { Component } from 'react';
import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import type { Order, Report } from '../media/web-view-process';

const fresh = () => ({
  /** Globals that the page and its workers will lack. */
  without: [] as string[],
  requests: [] as string[],
  longestMessage: 0,
  /** False stands for a page that the system has suspended. */
  answering: true,
});

export const webViews = {
  ...fresh(),
  mounted: [] as WebView[],
  reset: () => void Object.assign(webViews, fresh()),
};

function measure(text: string) {
  webViews.longestMessage = Math.max(webViews.longestMessage, text.length);
}

export class WebView extends Component<WebViewProps> {
  private process!: ChildProcess;
  private onResult?: (text: string) => void;

  private order(...order: Order) {
    this.process.send(order);
  }

  /** An address that passes neither check is refused, but one off the list is opened outside the app. */
  navigationTo(url: string) {
    const { originWhitelist = ['http://*', 'https://*'], onShouldStartLoadWithRequest } =
      this.props;
    const listed = originWhitelist.some((origin) => url.startsWith(origin.replace(/\*$/, '')));
    if (!listed) return 'opened outside';
    return onShouldStartLoadWithRequest?.({ url } as never) === false ? 'refused' : 'loaded';
  }

  private receive = ([kind, text]: Report) => {
    const { onMessage, onError, onContentProcessDidTerminate, onRenderProcessGone } = this.props;
    const onGone = Platform.OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone;
    const event = { nativeEvent: { data: text, description: text } } as never;
    measure(text);
    if (kind === 'request') webViews.requests.push(text);
    else if (kind === 'result') this.onResult?.(text);
    else if (webViews.answering)
      ({ message: onMessage, error: onError, gone: onGone })[kind]?.(event);
  };

  override componentDidMount() {
    webViews.mounted.push(this);
    this.process = fork(path.join(__dirname, '../media/web-view-process.ts'), {
      execArgv: ['--import', 'tsx'],
    }).on('message', this.receive);

    const { uri } = this.props.source as { uri: string };
    // Android does not ask about the first address, but reads no file unless it is told that it may.
    if (Platform.OS === 'ios' ? this.navigationTo(uri) === 'loaded' : this.props.allowFileAccess) {
      const prelude = webViews.without.map(
        (name) => `for (let o = self; o; o = Object.getPrototypeOf(o)) delete o.${name};`,
      );
      this.order('open', uri, prelude.join(''));
    } else {
      this.receive(['error', 'net::ERR_ACCESS_DENIED']);
    }
  }

  override componentWillUnmount() {
    webViews.mounted.splice(webViews.mounted.indexOf(this), 1);
    this.process.off('message', this.receive).disconnect();
  }

  /** For tests: what a script comes to in the page. */
  evaluate(script: string) {
    this.order('evaluate', script);
    return new Promise((resolve) => (this.onResult = resolve));
  }

  postMessage(data: string) {
    if (typeof data !== 'string') throw new TypeError('The bridge carries only strings');
    measure(data);
    const target = Platform.OS === 'ios' ? 'window' : 'document';
    this.order(
      'run',
      `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
    );
  }

  /** Kills the page's process, as the system does when memory is short. */
  crash() {
    this.order('crash');
  }

  override render() {
    return null;
  }
}
