import { exportWebApp } from '@/dev/scripts/expo-process';
import { serveWebApp } from '@/test/browser/support/serve-web-app';

export default async function setUpWebApp() {
  const webApp = await serveWebApp(await exportWebApp());
  process.env.WEB_APP_URL = webApp.url;
  return webApp.stop;
}
