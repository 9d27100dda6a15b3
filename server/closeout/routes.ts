import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { CloseoutSummary, MissingPhoto } from '@/domain/downloads/protocol';
import { createInstantFormatter, type InstantFormatter } from '@/server/closeout/format-values';
import { loadCloseout } from '@/server/closeout/load-closeout';
import { loadPhotos } from '@/server/closeout/load-photos';
import { generatePackageZip, listFileNameParts } from '@/server/closeout/package-zip';
import { estimatePdfBytes, generatePdf } from '@/server/closeout/pdf/generate-pdf';
import type { Report } from '@/server/closeout/report';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/api-error';
import { OFFICE_ROUTE } from '@/server/http/office-route';
import { parseInput } from '@/server/http/parse-input';
import { sendDownload } from '@/server/http/send-download';
import { createRecordReader } from '@/server/records/postgres-record-source';

type JobRequest = FastifyRequest<{ Params: { id: string } }>;

const querySchema = z.object({ timeZone: z.string().default('UTC') });

function parseTimeZone(query: unknown): InstantFormatter {
  const { timeZone } = parseInput(querySchema, query);
  try {
    return createInstantFormatter(timeZone);
  } catch {
    throw new ApiError('invalid', 'timeZone: The value must be an IANA name, like America/Denver.');
  }
}

function describeMissingPhoto({ subject, label, caption, authorName }: MissingPhoto): string {
  return `${subject}: ${label}${caption && ` “${caption}”`} (${authorName})`;
}

export const closeoutRoutes: FastifyPluginAsync<ServerContext> = async (
  app,
  { database, media },
) => {
  async function loadReport({ actor, params, query }: JobRequest): Promise<Report> {
    const formatInstant = parseTimeZone(query);
    const records = createRecordReader(database, actor.orgId);
    const closeout = await loadCloseout(database, records, params.id);
    const { photos, missingPhotos } = await loadPhotos(records, media, closeout);
    if (missingPhotos.length > 0) {
      const message = `These photos have not arrived: ${missingPhotos.map(describeMissingPhoto).join('; ')}.`;
      throw new ApiError('photos_missing', message, { missingPhotos });
    }
    return { ...closeout, photos, formatInstant };
  }

  app.get(
    '/jobs/:id/closeout.json',
    OFFICE_ROUTE,
    async ({ actor, params }: JobRequest): Promise<CloseoutSummary> => {
      const records = createRecordReader(database, actor.orgId);
      const closeout = await loadCloseout(database, records, params.id);
      const { photos, missingPhotos } = await loadPhotos(records, media, closeout);
      const pdf = estimatePdfBytes(photos);
      const zip = photos.reduce((sum, { byteCount }) => sum + byteCount, pdf);
      return {
        photoCount: photos.length + missingPhotos.length,
        missingPhotos,
        estimatedBytes: { pdf, zip },
      };
    },
  );

  app.get('/jobs/:id/closeout.pdf', OFFICE_ROUTE, async (request: JobRequest, reply) => {
    const report = await loadReport(request);
    return sendDownload(reply, listFileNameParts(report), 'pdf', generatePdf(report));
  });

  app.get('/jobs/:id/closeout.zip', OFFICE_ROUTE, async (request: JobRequest, reply) => {
    const report = await loadReport(request);
    return sendDownload(
      reply,
      listFileNameParts(report),
      'zip',
      generatePackageZip(database, report),
    );
  });
};
