import { emitConnectionState } from '@/test/native/support/native-netinfo';
import { handleRequest } from '@/test/native/support/native-xhr';
import { createNativeNetwork } from '@/services/device/native/network';

const SERVER_URL = 'https://mastline.example.com';
const HEALTHY = { status: 200, contentType: 'application/json', body: '{"status":"ok"}' };

let unsubscribe;

async function watchNetwork() {
  const network = createNativeNetwork(SERVER_URL);
  const reports = [];
  unsubscribe = network.watchReachability((isOnline) => reports.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { network, reports };
}

async function changeConnection(state: object) {
  emitConnectionState(state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
  handleRequest.mockReset().mockResolvedValue(HEALTHY);
});

afterEach(() => unsubscribe());

it('reports a reachable server once', async () => {
  const { reports } = await watchNetwork();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(reports).toEqual([true]);
});

it('probes no host but our server', async () => {
  await watchNetwork();
  const urls = handleRequest.mock.calls.map(([{ url }]) => url);
  expect(new Set(urls)).toEqual(new Set([`${SERVER_URL}/health`]));
  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  ['a captive portal', { status: 200, contentType: 'text/html', body: '<html>' }],
  ['a server without its database', { ...HEALTHY, status: 503 }],
])('reports %s as offline', async (_name, response) => {
  handleRequest.mockResolvedValue(response);
  expect((await watchNetwork()).reports).toEqual([false]);
});

it('follows airplane mode', async () => {
  const { reports } = await watchNetwork();
  await changeConnection({ type: 'none', isConnected: false });
  await changeConnection({ type: 'cellular', isConnected: true });
  expect(reports).toEqual([true, false, true]);
});

it.each([
  ['an unknown connection', { type: 'unknown', isConnected: null }],
  ['a private network', { type: 'vpn', isConnected: true, isInternetReachable: false }],
])('stays online on %s that reaches the server', async (_name, state) => {
  const { reports } = await watchNetwork();
  await changeConnection(state);
  expect(reports).toEqual([true]);
});

it('does not probe on a change of signal strength', async () => {
  await watchNetwork();
  handleRequest.mockClear();
  await changeConnection({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  expect(handleRequest).not.toHaveBeenCalled();
});

it('detects that the server is back without a connection event', async () => {
  handleRequest.mockRejectedValue(new Error('Network request failed'));
  const { reports } = await watchNetwork();
  handleRequest.mockResolvedValue(HEALTHY);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(reports).toEqual([false, true]);
});

it('has reported the result when a refresh resolves', async () => {
  const { network, reports } = await watchNetwork();
  handleRequest.mockRejectedValue(new Error('Network request failed'));
  await network.refreshReachability();
  expect(reports).toEqual([true, false]);
});

it('ignores the late failure of an earlier probe', async () => {
  const { network, reports } = await watchNetwork();
  handleRequest.mockReturnValueOnce(new Promise((_resolve, reject) => setTimeout(reject, 1_000)));
  void network.refreshReachability();
  await network.refreshReachability();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(reports).toEqual([true]);
});

it('gives a later listener the known state', async () => {
  const { network } = await watchNetwork();
  const listener = jest.fn();
  const unsubscribeLater = network.watchReachability(listener);
  unsubscribeLater();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('stops probing when its last listener unsubscribes', async () => {
  await watchNetwork();
  unsubscribe();
  handleRequest.mockClear();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(handleRequest).not.toHaveBeenCalled();
});
