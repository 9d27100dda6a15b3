import { GridLayer, Util, type Coords, type DoneCallback } from 'leaflet';
import { getDeviceState } from '@/dev/stand-ins/device-store';
import { browserFiles } from '@/dev/stand-ins/files';
import { drawBaseTile, type MapPalette } from '@/dev/stand-ins/map/draw-base-tile';
import type { MapTiles } from '@/services/device/map';

export class DrawnTileLayer extends GridLayer {
  constructor(private readonly palette: MapPalette) {
    super({ zIndex: 1 });
  }

  protected override createTile(coords: Coords): HTMLElement {
    return drawBaseTile(coords, this.palette);
  }
}

async function findTileUri(tiles: MapTiles, { x, y, z }: Coords): Promise<string | null> {
  const cachedUri = await browserFiles.findUri(`${tiles.cachePath}/${z}/${x}/${y}`);
  if (cachedUri || tiles.isOffline || getDeviceState().isOffline) return cachedUri;
  return Util.template(tiles.urlTemplate, { x, y, z });
}

/** The org's tiles: from the file cache, or else from its tile server. */
export class OrgTileLayer extends GridLayer {
  constructor(private readonly tiles: MapTiles) {
    super({ zIndex: 2 });
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    const reportMissingTile = (): void =>
      done(new Error(`No tile at ${coords.z}/${coords.x}/${coords.y}`), image);
    image.alt = '';
    image.onload = () => done(undefined, image);
    image.onerror = reportMissingTile;
    findTileUri(this.tiles, coords).then((uri) => {
      if (uri) image.src = uri;
      else reportMissingTile();
    }, reportMissingTile);
    return image;
  }
}
