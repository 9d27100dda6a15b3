import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@/domain/records/fields';
import { getPhotoRemoteUrl } from '@/domain/records/photo';
import { getReadableRecord } from '@/domain/sync/audience';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/api-error';
import { parseInput } from '@/server/http/parse-input';
import { assertValidJpeg, createThumbnail } from '@/server/photos/jpeg';
import { readUpload } from '@/server/photos/read-upload';
import { storePhoto } from '@/server/photos/store-photo';
import { createRecordReader } from '@/server/records/postgres-record-source';

const downloadQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

export const photoRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  app.post('/photos', async (request) => {
    const upload = await readUpload(request);
    await assertValidJpeg(upload.file);
    await storePhoto(context, request.actor, upload);
    return { remoteUrl: getPhotoRemoteUrl(upload.photoId) };
  });

  app.get<{ Params: { id: string } }>('/photos/:id', async ({ actor, params, query }, reply) => {
    const { size } = parseInput(downloadQuerySchema, query);
    const photoId = idSchema.safeParse(params.id).data;
    const records = createRecordReader(context.database, actor.orgId);
    const photo = photoId
      ? await records.runStep(() => getReadableRecord(actor, 'photo', photoId, records))
      : null;
    const jpeg = photo?.remoteUrl ? await context.media.readFile(photo) : null;
    if (!jpeg) {
      throw new ApiError('not_found', 'No photo file has this id.');
    }
    const body = size === 'thumb' ? await createThumbnail(jpeg) : jpeg;
    // `vary` keeps one user's cached photos from the next user of the same phone.
    return reply
      .type('image/jpeg')
      .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' })
      .send(body);
  });
};
