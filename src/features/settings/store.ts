import { useLocales } from 'expo-localization';
import * as z from 'zod/mini';
import { create } from 'zustand';

import { deviceLocaleOf } from '@/i18n/device-locale';
import type { Locale } from '@/pipeline/types';
import { createCollection } from '@/platform/storage/collection';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

// Each setting is a record of its own, so that two tabs can change one each.
const stored = createCollection({
  name: 'settings',
  version: 1,
  schema: z.partial(settingsSchema),
});

export const useSettingsLoaded = (): boolean => stored.useStore((state) => state.loaded);

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Changes on their way to storage. One that cannot be saved holds until the app closes. */
const unsaved = new Map<string, Partial<Settings>>();

function publish(): void {
  const saved = Object.values(stored.useStore.getState().records);
  const settings = { ...DEFAULT_SETTINGS };
  Object.assign(settings, ...saved, ...unsaved.values());
  useSettings.setState(settings);
}
stored.useStore.subscribe(publish);

/** Takes effect at once. */
export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const saving = Object.entries(changes).map(async ([name, value]) => {
    const change = { [name]: value };
    unsaved.set(name, change);
    if ((await stored.put(name, change)) && unsaved.get(name) === change) unsaved.delete(name);
  });
  publish();
  await Promise.all(saving);
}

export function dropUnsavedSettings(): void {
  unsaved.clear();
  publish();
}

export function useLocale(): Locale {
  const preferred = useLocales();
  return useSettings((settings) => settings.locale) ?? deviceLocaleOf(preferred);
}
