import '@/test/native/support/native-phone';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { AppRegistry } from 'react-native';
import auth from '@/locales/en/auth.json';
import common from '@/locales/en/common.json';
import { FAKE_PASSWORD } from '@/test/fake/fake-backend';
import { getExpectedScreen, openRoute } from '@/test/native/support/routes';
import { startSeededBackend } from '@/test/native/support/seeded-backend';
import { listRoutes } from '@/test/support/route-files';

const WAIT_OPTIONS = { timeout: 30_000 };
const FAILURE_TITLES = [
  common.screenFailed,
  common.loadFailed,
  common.storageFailed,
  common.missingRecord,
  common.unknownRoute,
].map(({ title }) => title);

let org;

/** A field's group has the same label as the input inside it. */
const getInput = (label: string) => screen.getAllByLabelText(label).at(-1);

beforeAll(async () => {
  org = await startSeededBackend();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  await renderAsync(<Root />);
  await screen.findByRole('button', { name: auth.signIn }, WAIT_OPTIONS);
}, 300_000);

afterAll(() => screen.unmountAsync());

async function expectRouteToRender(route: string) {
  await act(async () => openRoute(route, org.ids));
  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByType(getExpectedScreen(route))).not.toHaveLength(0);
    expect(screen.queryAllByLabelText(common.loading).length).toBe(0);
  }, WAIT_OPTIONS);
  expect(FAILURE_TITLES.filter((title) => screen.queryAllByText(title).length > 0)).toEqual([]);
}

afterEach(() => act(async () => router.canDismiss() && router.dismissAll()));

describe('signed out', () => {
  it.each(listRoutes('(auth)'))('renders %s', expectRouteToRender);
});

describe('signed in as an admin', () => {
  beforeAll(async () => {
    fireEvent.changeText(getInput(auth.email), org.email);
    fireEvent.changeText(getInput(auth.password), FAKE_PASSWORD);
    fireEvent.press(screen.getByRole('button', { name: auth.signIn }));
    await screen.findAllByText(/Larimer rooftop/, {}, WAIT_OPTIONS);
  });

  it.each(listRoutes('(app)'))('renders %s', expectRouteToRender);
});
