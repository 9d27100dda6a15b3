import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { EXPORT_FORMATS, EXPORT_SUBJECTS, type ExportFormat } from '@/domain/downloads/protocol';
import type { ServerContext } from '@/server/context';
import type { ExportTable } from '@/server/exports/export-table';
import { generateCsv } from '@/server/exports/formats/csv';
import { generateGeoJson } from '@/server/exports/formats/geojson';
import { generateKml } from '@/server/exports/formats/kml';
import { generateXlsx } from '@/server/exports/formats/xlsx';
import { TABLE_OPENERS } from '@/server/exports/subjects/table-openers';
import { ApiError } from '@/server/http/api-error';
import { OFFICE_ROUTE } from '@/server/http/office-route';
import { sendDownload } from '@/server/http/send-download';

const GENERATORS: Record<ExportFormat, (table: ExportTable) => AsyncIterable<string | Buffer>> = {
  csv: generateCsv,
  xlsx: generateXlsx,
  geojson: generateGeoJson,
  kml: generateKml,
};

const fileNameSchema = z.tuple([z.enum(EXPORT_SUBJECTS), z.enum(EXPORT_FORMATS)]);

export const exportRoutes: FastifyPluginAsync<ServerContext> = async (app, { database }) => {
  app.get<{ Params: { fileName: string } }>(
    '/exports/:fileName',
    OFFICE_ROUTE,
    async ({ actor, params }, reply) => {
      const fileName = fileNameSchema.safeParse(params.fileName.split('.'));
      if (!fileName.success) {
        throw new ApiError(
          'not_found',
          `The exports are {${EXPORT_SUBJECTS.join(',')}}.{${EXPORT_FORMATS.join(',')}}.`,
        );
      }
      const [subject, format] = fileName.data;
      const table = await TABLE_OPENERS[subject](database, { orgId: actor.orgId });
      const body = GENERATORS[format](table);
      return sendDownload(reply, [subject, new Date().toISOString().slice(0, 10)], format, body);
    },
  );
};
