import { Readable } from 'node:stream';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { columnChoiceSchema, importOptionsSchema } from '@/domain/imports/protocol';
import { MAX_IMPORT_BYTES } from '@/domain/limits';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/api-error';
import { OFFICE_ROUTE } from '@/server/http/office-route';
import { parseInput } from '@/server/http/parse-input';
import { readMultipart } from '@/server/http/read-multipart';
import { importSites } from '@/server/imports/import-sites';
import { serializeResponse } from '@/server/imports/serialize-response';

const uploadSchema = z.object({ file: z.instanceof(Buffer), columns: columnChoiceSchema });

/** A part with the type `application/json` arrives parsed. */
function parseColumnsPart(part: unknown): unknown {
  try {
    return typeof part === 'string' ? JSON.parse(part) : part;
  } catch {
    throw new ApiError('invalid', 'columns: The value must be a JSON object.');
  }
}

export const importRoutes: FastifyPluginAsync<ServerContext> = async (app, { database }) => {
  app.post('/imports/sites', OFFICE_ROUTE, async (request, reply) => {
    const options = parseInput(importOptionsSchema, request.query);
    const { file, columns } = await readMultipart(request, 'An import', MAX_IMPORT_BYTES);
    const upload = parseInput(uploadSchema, { file, columns: parseColumnsPart(columns || {}) });
    const response = await importSites(database, request.actor, { ...options, ...upload });
    return reply
      .type('application/json; charset=utf-8')
      .send(Readable.from(serializeResponse(response), { objectMode: false }));
  });
};
