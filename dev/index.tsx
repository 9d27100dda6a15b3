import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createApp } from '@/components/App/createApp';
import { inspectDatabase } from '@/dev/database-inspector';
import { DevPanel } from '@/dev/panel/DevPanel';
import { SERVER_URL_KEY } from '@/dev/server-url';
import { createBrowserServices } from '@/dev/stand-ins/browser-services';
import '@/dev/stand-ins/text-input.css';

declare global {
  interface Window {
    /** Opens a screen from browser tests and the console, without a reload. */
    mastlineRouter: typeof router;
  }
}

const serverUrl = localStorage.getItem(SERVER_URL_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL is not set. Start the app with `npm run dev`.');
}

const services = createBrowserServices({ serverUrl });
const inspector = inspectDatabase(services.database);
const App = createApp({ ...services, database: inspector.service });
window.mastlineDatabase = inspector;
window.mastlineRouter = router;

registerRootComponent(() => (
  <>
    <App />
    <DevPanel findCurrentSite={inspector.findCurrentSite} />
  </>
));
