import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createJpeg } from '@/test/browser/support/photos';

/** Serves one image for every tile. While `isStalled` is set, requests get no response. */
export async function startTileServer() {
  const tile = await createJpeg({ width: 256, height: 256 });
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (!tileServer.isStalled) {
      response.writeHead(200, {
        'content-type': 'image/jpeg',
        'access-control-allow-origin': '*',
        'access-control-allow-headers': 'authorization',
      });
      response.end(tile);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const tileServer = {
    urlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.jpg`,
    requests,
    isStalled: false,
    stop: () => server.close().closeAllConnections(),
  };
  return tileServer;
}
export type TileServer = Awaited<ReturnType<typeof startTileServer>>;
