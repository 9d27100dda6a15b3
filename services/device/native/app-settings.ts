import Constants from 'expo-constants';
import { z } from 'zod';
import { parseServerUrl } from '@/services/device/native/server-url';

const appSettingsSchema = z.object({
  serverUrl: z.string(),
  hasGoogleMapsKey: z.boolean(),
  eas: z.object({ projectId: z.string() }).optional(),
});

/** The `extra` field of app.config.ts. */
export type AppSettings = z.infer<typeof appSettingsSchema>;

export function readAppSettings(): AppSettings {
  const settings = appSettingsSchema.parse(Constants.expoConfig?.extra);
  return { ...settings, serverUrl: parseServerUrl(settings.serverUrl, { isRelease: !__DEV__ }) };
}
