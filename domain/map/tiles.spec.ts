import { describe, expect, it } from 'vitest';
import { offsetPoint } from '@/domain/geo/point';
import { formatTileUrl, listCoveringTiles, planTileDownload } from '@/domain/map/tiles';

const DENVER = { lat: 39.7525, lng: -104.995 };

describe('listCoveringTiles', () => {
  it('lists the tile of a point, then four ancestors', () => {
    const urls = listCoveringTiles(DENVER, 10).map((tile) => formatTileUrl('/{z}/{x}/{y}', tile));
    expect(urls).toEqual(['/10/213/388', '/9/106/194', '/8/53/97', '/7/26/48', '/6/13/24']);
  });
});

describe('planTileDownload', () => {
  it('covers 500 m around a point at the highest level', () => {
    const tiles = planTileDownload([DENVER]);
    for (const offsetM of [-500, 500]) {
      expect(tiles).toContainEqual(listCoveringTiles(offsetPoint(DENVER, offsetM, offsetM), 17)[0]);
    }
  });

  it('lists a shared tile once', () => {
    expect(planTileDownload([DENVER, DENVER])).toEqual(planTileDownload([DENVER]));
  });

  it('lists all tiles of a point before those of the next', () => {
    const firstTiles = planTileDownload([DENVER]);
    const tiles = planTileDownload([DENVER, { lat: 40, lng: -105.3 }]);
    expect(tiles.slice(0, firstTiles.length)).toEqual(firstTiles);
  });

  it('stays inside the grid at the antimeridian and the pole', () => {
    const tiles = planTileDownload([{ lat: 90, lng: 180 }]);
    expect(tiles.filter(({ z, x, y }) => Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z)).toEqual(
      [],
    );
  });
});
