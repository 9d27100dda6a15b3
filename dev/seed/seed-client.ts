import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { SEED_PASSWORD } from '@/dev/seed/accounts';
import { drawPhoto } from '@/dev/seed/draw-photo';
import type { Photo } from '@/domain/records/photo';
import type { Changes, LoginResponse, PullResponse, PushResponse } from '@/domain/sync/protocol';
import { buildCreate, type Write } from '@/domain/sync/write';

type PhotoFields = Pick<Photo, 'parentType' | 'parentId' | 'category'> & Partial<Photo>;

/** A signed-in user who writes through the server's public API. */
export type SeedClient = {
  readonly userId: string;
  pullChanges(): Promise<Changes>;
  pushWrites(writes: readonly Write[], date: Date): Promise<void>;
  /** Returns the photo's id. */
  addPhoto(fields: PhotoFields, date: Date): Promise<string>;
};

export async function createSeedClient(serverUrl: string, email: string): Promise<SeedClient> {
  const api = axios.create({ baseURL: serverUrl, proxy: false });
  const { data: login } = await api.post<LoginResponse>('/auth/login', {
    email,
    password: SEED_PASSWORD,
  });
  api.defaults.headers.Authorization = `Bearer ${login.accessToken}`;
  let photoCount = 0;

  async function pushWrites(writes: readonly Write[], date: Date): Promise<void> {
    const items = writes.map((write) => ({ ...write, updatedAt: date.toISOString() }));
    const { data } = await api.post<PushResponse>('/sync/push', { items });
    const failure = data.results.find(({ status }) => status !== 'ok');
    if (failure) {
      throw new Error(`The server refused a seed item: ${failure.message}`);
    }
  }

  async function addPhoto(fields: PhotoFields, date: Date): Promise<string> {
    const photoId = randomUUID();
    const { parentType, parentId } = fields;
    photoCount += 1;
    const file = await drawPhoto(fields.category, photoCount);
    const form = new FormData();
    for (const [name, value] of Object.entries({ photoId, parentType, parentId })) {
      form.append(name, value);
    }
    form.append('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
    await pushWrites([buildCreate('photo', photoId, fields)], date);
    await api.post('/photos', form);
    return photoId;
  }

  return {
    userId: login.user.id,
    pullChanges: async () => (await api.get<PullResponse>('/sync')).data.changes,
    pushWrites,
    addPhoto,
  };
}
