import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePush } from '@/services/device/native/push';
import { DENIED, GRANTED, UNDETERMINED } from '@/test/native/support/permission-responses';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TOKEN = 'ExponentPushToken[abc]';
const DATA = { kind: 'assignment', refId: 'job-1' };
const notification = { request: { content: { data: DATA } } };

let push;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: TOKEN });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  push = createNativePush('project-1');
});

describe('requestToken', () => {
  it("returns the token of the build's project", async () => {
    expect(await push.requestToken('Jobs')).toBe(TOKEN);
    expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-1' });
  });

  it('does not prompt in a build without a project', async () => {
    expect(await createNativePush(undefined).requestToken('Jobs')).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns null when the user denies the permission', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);
    expect(await push.requestToken('Jobs')).toBeNull();
  });

  it('rejects while offline', async () => {
    Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('Network request failed'));
    await expect(push.requestToken('Jobs')).rejects.toThrow('Network request failed');
  });

  it('creates a channel before the prompt, on Android only', async () => {
    const steps = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async (id, { name }) =>
      steps.push(`channel ${id} ${name}`),
    );
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      steps.push('prompt');
      return GRANTED;
    });
    await push.requestToken('Jobs');
    expect(steps).toEqual(
      Platform.select({ ios: ['prompt'], android: ['channel default Jobs', 'prompt'] }),
    );
  });
});

describe('a push that arrives while the app is open', () => {
  it('is shown', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification(notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it.each([
    [DATA, DATA],
    [null, {}],
  ])('with the data %j is reported as %j', (data, expected) => {
    const listener = jest.fn();
    push.watchReceived(listener);
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;
    emitNotification({ request: { content: { data } } });
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('watchTapped', () => {
  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    push.watchTapped(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({ notification });
    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it('reports the tap that started the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });
    const listener = jest.fn();
    push.watchTapped(listener);
    push.watchTapped(listener);
    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
