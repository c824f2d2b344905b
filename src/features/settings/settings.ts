import * as z from 'zod/mini';

import { FREQUENCIES, LOCALES } from '@/pipeline/types';

export const settingsSchema = z.object({
  /** Null follows the device. */
  locale: z.nullable(z.enum(LOCALES)),
  frequency: z.enum(FREQUENCIES),
  crashReports: z.boolean(),
  disclaimerAccepted: z.boolean(),
  activePetId: z.nullable(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  locale: null,
  frequency: 'calm',
  crashReports: false,
  disclaimerAccepted: false,
  activePetId: null,
};
