import { z } from 'zod/v3';

import { idSchema } from './ids';
import { timestampSchema } from './match/limits';

// prettier-ignore
export const LANGUAGES = [
  'cs', 'da', 'de', 'en', 'es', 'fr', 'it', 'hu', 'nl', 'nb', 'pl', 'pt', 'fi', 'sv', 'el', 'ko',
] as const;

export type Language = (typeof LANGUAGES)[number];

export const isoTimestampSchema = z
  .string()
  .datetime()
  .refine((text) => timestampSchema.safeParse(Date.parse(text)).success);

export const settingsSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]),
  currentTeamId: idSchema.nullable(),
  lastBackupAt: isoTimestampSchema.nullable(),
  backupReminderDismissedAt: isoTimestampSchema.nullable(),
  // Keys of unreadable records whose notice on the Matches tab was dismissed.
  dismissedRecordKeys: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  currentTeamId: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  dismissedRecordKeys: [],
};

/** deviceLanguageTags are BCP 47 tags in the order of the device's preference. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageTags: readonly string[],
): Language {
  if (setting !== 'device') return setting;
  for (const tag of deviceLanguageTags) {
    const subtag = tag.toLowerCase().split(/[-_]/)[0];
    const code = subtag === 'no' || subtag === 'nn' ? 'nb' : subtag;
    const language = LANGUAGES.find((candidate) => candidate === code);
    if (language) return language;
  }
  return 'en';
}
