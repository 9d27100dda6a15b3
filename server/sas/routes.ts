import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@/domain/records/fields';
import type { ServerContext } from '@/server/context';
import { OFFICE_ROUTE } from '@/server/http/office-route';
import { parseInput } from '@/server/http/parse-input';
import { sendDownload } from '@/server/http/send-download';
import { loadRecord } from '@/server/records/load-record';
import { createRecordReader } from '@/server/records/postgres-record-source';
import { loadRegistrationRequests } from '@/server/sas/load-registration';

const querySchema = z.object({ candidateId: idSchema.optional() });

export const sasRoutes: FastifyPluginAsync<ServerContext> = async (app, { database }) => {
  app.get<{ Params: { id: string } }>(
    '/jobs/:id/sas-registration.json',
    OFFICE_ROUTE,
    async ({ actor, params, query }, reply) => {
      const { candidateId } = parseInput(querySchema, query);
      const records = createRecordReader(database, actor.orgId);
      const job = await loadRecord(records, 'job', params.id);
      const site = await loadRecord(records, 'site', job.siteId);
      const registrationRequest = await loadRegistrationRequests(records, job, candidateId);
      // Indented, because an installer reads the file before signing it.
      const body = JSON.stringify({ registrationRequest }, null, 2);
      return sendDownload(reply, [site.code, 'sas-registration'], 'json', body);
    },
  );
};
