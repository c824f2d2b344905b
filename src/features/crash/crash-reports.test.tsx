// The real SDK as a phone runs it. test/e2e/crash-reports.spec.ts does the same in a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getClient } from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '@test/support/render';

import { buildSettings } from '@/config/build-settings';
import { changeSettings } from '@/features/settings/store';

import { followCrashReportSetting, reportCaught } from './crash-reports';
import { ErrorBoundary } from './error-boundary';
import { restart } from './restart';

jest.mock('./restart', () => ({ restart: jest.fn() }));

let online = true;
let sent: string[] = [];
const queued = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('crash-reports'));
const appEnds = jest.fn(queued);
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeAll(() => {
  Object.assign(globalThis, {
    fetch: async (_url: string, { body }: { body: string }) => {
      if (!online) throw new TypeError('Network request failed');
      sent.push(body);
      return { status: 200, headers: new Headers() };
    },
  });
  ErrorUtils.setGlobalHandler(() => void appEnds());
  followCrashReportSetting();
});

async function switchReports(crashReports: boolean) {
  await changeSettings({ crashReports });
  await settle();
}

beforeEach(async () => {
  await switchReports(false);
  buildSettings.sentryDsn = 'https://public@sentry.example/1';
  [online, sent] = [true, []];
  appEnds.mockClear();
});

test('Sentry is not started while the switch is off, or without a DSN', async () => {
  const before = getClient();
  reportCaught(new Error('Unexpected'));
  buildSettings.sentryDsn = undefined;
  await switchReports(true);
  reportCaught(new Error('Unexpected'));
  await settle();
  expect(getClient()).toBe(before);
  expect(sent).toEqual([]);
});

test('on, off and on again, only errors from while it was on are sent, scrubbed', async () => {
  const fail = (message: string) => ErrorUtils.getGlobalHandler()(new Error(message), false);
  await switchReports(true);
  fail('Cannot open file:///data/user/0/clips/Biscuit.mp4');
  await waitFor(() => expect(sent).toHaveLength(1));
  const switchedOff = switchReports(false);
  fail('Cannot decode');
  await switchedOff;
  await switchReports(true);
  fail('Cannot export Biscuit');
  await waitFor(() => expect(sent).toHaveLength(2));

  expect(sent.map((envelope) => JSON.parse(envelope.split('\n')[2]))).toMatchObject(
    ['Cannot open …', 'Cannot export …'].map((value) => ({
      exception: { values: [{ value }] },
      tags: { os: expect.stringContaining(Platform.OS) },
    })),
  );
  expect(sent.join()).not.toMatch(/Biscuit|file:|node_modules/);
});

test('offline, a fatal error is stored before the app ends, and dropped if the switch goes off', async () => {
  await switchReports(true);
  online = false;
  const { setItem } = jest.mocked(AsyncStorage);
  const store = setItem.getMockImplementation()!;
  setItem.mockImplementationOnce(
    (...entry) => new Promise((resolve) => setTimeout(() => resolve(store(...entry)), 50)),
  );

  // Only a release build waits for the report before it ends.
  Object.assign(globalThis, { __DEV__: false });
  ErrorUtils.getGlobalHandler()(new Error('Out of memory'), true);
  await settle();
  Object.assign(globalThis, { __DEV__: true });
  await waitFor(() => expect(appEnds).toHaveBeenCalled());
  expect(await appEnds.mock.results[0].value).toHaveLength(1);

  await switchReports(false);
  expect(await queued()).toEqual([]);
});

test('the error boundary reports the error and offers a way back', async () => {
  await switchReports(true);
  const { user } = await renderScreen(
    <ErrorBoundary error={new Error('Invalid state')} retry={jest.fn()} />,
  );
  await waitFor(() => expect(sent.join()).toContain('Invalid state'));

  await user.press(screen.getByRole('button', { name: 'Back to my pets' }));
  expect(restart).toHaveBeenCalledTimes(1);
});
