import type { EntityRecord } from '@/domain/records/entities';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { Changes, PullResponse, PushResult } from '@/domain/sync/protocol';

type PhotoFields = { photoId: string; parentType: string; parentId: string };

export function buildPhotoForm(fields: PhotoFields, jpeg: Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([jpeg as BlobPart], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  return form;
}

export function createApiClient(serverUrl: string, accessToken?: string) {
  /** Sends a form, text or a `Buffer` as it is. The reply's body is parsed JSON or a `Buffer`. */
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body:
        isForm || typeof body === 'string' || Buffer.isBuffer(body)
          ? (body as BodyInit)
          : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function requestBody(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, path, body);
    if (response.status !== 200) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }

  async function pushItems(items: readonly unknown[]): Promise<PushResult[]> {
    return (await requestBody('POST', '/sync/push', { items })).results;
  }

  function pullPage(since?: string): Promise<PullResponse> {
    return requestBody('GET', since ? `/sync?since=${encodeURIComponent(since)}` : '/sync');
  }

  /** The last page, with the changes of all pages. */
  async function pullAll(since?: string): Promise<PullResponse> {
    const pages = [await pullPage(since)];
    while (pages.at(-1)!.hasMore) {
      pages.push(await pullPage(pages.at(-1)!.cursor));
    }
    const entries = ENTITY_NAMES.map((entity) => [
      entity,
      pages.flatMap<EntityRecord>(({ changes }) => changes[entity]),
    ]);
    return { ...pages.at(-1)!, changes: Object.fromEntries(entries) as Changes };
  }

  return {
    sendRequest,
    requestBody,
    get: (path: string, headers = {}) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => sendRequest('POST', path, body, headers),
    pushItems,
    pushItem: async (item: unknown) => (await pushItems([item]))[0],
    /** For arranging data: throws unless every result is `ok`. */
    async seedItems(items: readonly unknown[]) {
      const failure = (await pushItems(items)).find(({ status }) => status !== 'ok');
      if (failure) {
        throw new Error(`A seed item was refused: ${JSON.stringify(failure)}`);
      }
    },
    pullPage,
    pullAll,
    async pullRecord<Entity extends EntityName>(entity: Entity, id: string) {
      const records = (await pullAll()).changes[entity] as EntityRecord<Entity>[];
      return records.find((record) => record.id === id);
    },
    uploadPhoto: (fields: PhotoFields, jpeg: Uint8Array) =>
      sendRequest('POST', '/photos', buildPhotoForm(fields, jpeg)),
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;
