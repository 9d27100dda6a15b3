import { z } from 'zod';
import { parseServerUrl } from '../services/device/native/server-url';

const buildSettingsSchema = z.object({
  SERVER_URL: z.string('is required'),
  IOS_BUNDLE_ID: z
    .string('is required')
    .regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'must be a reverse domain name'),
  ANDROID_PACKAGE: z
    .string('is required')
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a reverse domain name without hyphens'),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .default('1'),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  EXPO_PROJECT_ID: z.guid('must be a UUID').optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});

type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** An empty variable counts as unset. Expo sets NODE_ENV to production for a release bundle. */
export function readBuildSettings(
  env: Readonly<Record<string, string | undefined>>,
): BuildSettings {
  const variables = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: settings, error } = buildSettingsSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid build settings (see .env.example): ${problems.join('; ')}`);
  }
  const isRelease = env.NODE_ENV === 'production';
  return { ...settings, SERVER_URL: parseServerUrl(settings.SERVER_URL, { isRelease }) };
}
