import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';
import { nativeAr } from '@/services/device/native/ar/native-ar';
import { viroModules } from '@/test/native/support/native-viro';

const { unproject } = viroModules.VRTARSceneNavigatorModule;
const { performARHitTestWithPoint: hitTest } = viroModules.VRTARSceneModule;

const PLANE = { anchorId: 'ground', type: 'plane', alignment: 'Horizontal', width: 2, height: 2 };

const listViews = (type: string) => screen.UNSAFE_queryAllByType(type);
const buildHit = (type: string, y: number) => ({ type, transform: { position: [0, y, -5] } });

async function renderScene(points = []) {
  const props = { ref: createRef(), onTrackingChange: jest.fn(), onPlaneDetected: jest.fn() };
  await renderAsync(<nativeAr.Scene {...props} points={points} />);
  return props;
}

function emitSceneEvent(name: string, nativeEvent: object) {
  fireEvent(listViews('VRTARScene')[0], `${name}Viro`, { nativeEvent });
}

beforeEach(() => {
  unproject.mockImplementation(async (_viewTag, [, , depth]) => ({
    position: depth === 0 ? [0, 1, 0] : [0, 31, -40],
  }));
  hitTest.mockResolvedValue([]);
});

afterEach(() => jest.useRealTimers());

it("switches Viro's hosted providers off", async () => {
  await renderScene();
  expect(listViews('VRTARSceneNavigator')[0].props).toMatchObject({
    cloudAnchorProvider: 'none',
    geospatialAnchorProvider: 'none',
  });
});

it.each([
  [1, 'unavailable'],
  [2, 'limited'],
  [3, 'normal'],
])('reports tracking state %i as %s', async (state, expected) => {
  const { onTrackingChange } = await renderScene();
  emitSceneEvent('trackingUpdated', { state });
  expect(onTrackingChange).toHaveBeenCalledWith(expected);
});

it('reports a detected plane', async () => {
  const { onPlaneDetected } = await renderScene();
  emitSceneEvent('anchorFound', { anchor: PLANE });
  expect(onPlaneDetected).toHaveBeenCalledTimes(1);
});

it('draws a plane for as long as it is detected', async () => {
  await renderScene();
  emitSceneEvent('anchorFound', { anchor: PLANE });
  expect(listViews('VRTARPlane')).toHaveLength(1);
  emitSceneEvent('anchorRemoved', { anchor: PLANE });
  expect(listViews('VRTARPlane')).toHaveLength(0);
});

it('draws points that are added after the first render', async () => {
  const props = await renderScene();
  const points = [
    [0, 0, -5],
    [0, 7, -5],
  ];
  await screen.rerenderAsync(<nativeAr.Scene {...props} points={points} />);
  expect(listViews('VRTSphere').map((sphere) => sphere.props.position)).toEqual(points);
  expect(listViews('VRTPolyline')[0].props.points).toEqual(points);
});

describe('castRay', () => {
  async function castRay() {
    const { ref } = await renderScene();
    return ref.current.castRay(100.2, 200);
  }

  it('passes whole physical pixels', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    await castRay();
    expect(hitTest.mock.lastCall.slice(1)).toEqual([301, 600]);
    expect(unproject.mock.lastCall[1]).toEqual([301, 600, 1]);
  });

  it('returns a unit ray and no plane hit against the sky', async () => {
    expect(await castRay()).toEqual({
      ray: { origin: [0, 1, 0], direction: [0, 0.6, -0.8] },
      planeHit: null,
    });
  });

  it("prefers a hit inside a plane's extent", async () => {
    hitTest.mockResolvedValue([
      buildHit('ExistingPlane', -2),
      buildHit('ExistingPlaneUsingExtent', -1),
    ]);
    expect((await castRay()).planeHit).toEqual([0, -1, -5]);
  });

  it('takes the lowest plane beyond the detected extents', async () => {
    hitTest.mockResolvedValue([buildHit('ExistingPlane', -0.5), buildHit('ExistingPlane', -1.5)]);
    expect((await castRay()).planeHit).toEqual([0, -1.5, -5]);
  });

  it.each(['FeaturePoint', 'DepthPoint', 'EstimatedHorizontalPlane'])(
    'ignores a hit of type %s',
    async (type) => {
      hitTest.mockResolvedValue([buildHit(type, -1)]);
      expect((await castRay()).planeHit).toBeNull();
    },
  );

  it('rejects when the hit test never settles', async () => {
    const { ref } = await renderScene();
    jest.useFakeTimers();
    hitTest.mockReturnValue(new Promise(() => undefined));
    const result = ref.current.castRay(0, 0);
    jest.runOnlyPendingTimers();
    await expect(result).rejects.toThrow('timed out');
  });
});
