import { randomUUID } from 'node:crypto';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import pLimit from 'p-limit';
import { RECORD_SCHEMAS, type EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { getPhotoRemoteUrl } from '@/domain/records/photo';
import type { Role, User } from '@/domain/records/user';
import { FakeStorage } from '@/test/fake/fake-storage';
import { NETWORK_FAULTS, buildReply, type NetworkFault } from '@/test/support/phone-faults';

export const FAKE_PASSWORD = 'correct horse battery';
const CREATED_AT = '2020-01-01T00:00:00.000Z';

type Request = InternalAxiosRequestConfig;
type Reply = [status: number, body: unknown];
type Interceptor = (request: Request, send: AxiosAdapter) => Promise<AxiosResponse>;

const buildError = (status: number, error: string): Reply => [status, { error, message: error }];

/** The server's API in memory, on the same domain rules, behind an axios adapter. */
export class FakeBackend {
  readonly url = 'http://fake-backend.invalid';
  readonly requests: Request[] = [];
  storage = new FakeStorage(randomUUID());
  pageSize = 1000;
  private readonly interceptors: {
    path: string;
    interceptor: Interceptor;
    remainingCount: number;
  }[] = [];
  private readonly userIdsByAccessToken = new Map<string, string>();
  private readonly userIdsByRefreshToken = new Map<string, string>();
  private readonly enqueue = pLimit(1);

  constructor() {
    this.insertRecord('org', { id: this.storage.orgId, name: 'Test org' });
  }

  readonly httpAdapter: AxiosAdapter = (request) => {
    this.requests.push(request);
    const match = this.interceptors.find(
      ({ path, remainingCount }) => path === request.url && remainingCount > 0,
    );
    if (!match) {
      return this.send(request);
    }
    match.remainingCount -= 1;
    return match.interceptor(request, this.send);
  };

  /** Applies a named fault or a custom interceptor to the next `requestCount` requests for `path`. */
  intercept(path: string, fault: NetworkFault | Interceptor, requestCount = 1) {
    const interceptor = typeof fault === 'string' ? NETWORK_FAULTS[fault] : fault;
    this.interceptors.push({ path, interceptor, remainingCount: requestCount });
  }

  clearInterceptors() {
    this.interceptors.length = 0;
  }

  expireAccessTokens() {
    this.userIdsByAccessToken.clear();
  }

  expireAllTokens() {
    this.expireAccessTokens();
    this.userIdsByRefreshToken.clear();
  }

  insertRecord<Entity extends EntityName>(entity: Entity, fields: object) {
    const base = {
      id: randomUUID(),
      orgId: this.storage.orgId,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    };
    const record = RECORD_SCHEMAS[entity].parse({ ...base, ...fields }) as EntityRecord<Entity>;
    this.storage.putRecord(entity, record);
    return record;
  }

  insertUser(role: Role, fields: object = {}) {
    const email = `${randomUUID()}@example.com`;
    return this.insertRecord('user', { name: role, email, role, authorized: true, ...fields });
  }

  /** Changes a record without the rules. A later `updatedAt` makes queued edits conflict. */
  patchRecord(entity: EntityName, id: string, fields: object) {
    this.storage.putRecord(entity, { ...this.findRecord(entity, id), ...fields });
  }

  findRecord<Entity extends EntityName>(entity: Entity, id: string) {
    return this.storage.records.findRecord(entity, id);
  }

  listRecords<Entity extends EntityName>(entity: Entity) {
    return this.storage.records.listRecords(entity, this.storage.orgId);
  }

  listRequests(path: string) {
    return this.requests.filter(({ url }) => url === path);
  }

  private readonly send: AxiosAdapter = async (request) => {
    const [status, body] = await this.enqueue(() => this.handleRequest(request));
    return buildReply(request, status, body instanceof Uint8Array ? body : JSON.stringify(body));
  };

  private async handleRequest(request: Request): Promise<Reply> {
    const body = typeof request.data === 'string' ? JSON.parse(request.data) : request.data;
    if (request.url.startsWith('/auth/')) {
      return this.handleAuth(request.url, body);
    }
    const accessToken = String(request.headers.Authorization).replace('Bearer ', '');
    const user = this.findRecord('user', this.userIdsByAccessToken.get(accessToken));
    if (!user?.authorized) {
      return user ? buildError(403, 'not_authorized') : buildError(401, 'invalid_token');
    }
    switch (request.url) {
      case '/sync':
        return [200, await this.storage.pull(user, request.params.since, this.pageSize)];
      case '/sync/push':
        return [200, await this.storage.push(user, body.items)];
      case '/photos':
        return this.handleUpload(body);
      default:
        return this.handleDownload(request.url);
    }
  }

  private handleAuth(path: string, body: Record<string, string>): Reply {
    if (path === '/auth/logout') {
      this.userIdsByRefreshToken.delete(body.refreshToken);
      return [200, {}];
    }
    const user =
      path === '/auth/refresh'
        ? this.findRecord('user', this.userIdsByRefreshToken.get(body.refreshToken))
        : this.listRecords('user').find(
            ({ email }) => email === body.email && body.password === FAKE_PASSWORD,
          );
    return user ? this.issueTokens(user) : buildError(401, 'invalid_credentials');
  }

  private issueTokens(user: User): Reply {
    if (!user.authorized) {
      return buildError(403, 'not_authorized');
    }
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    this.userIdsByAccessToken.set(accessToken, user.id);
    this.userIdsByRefreshToken.set(refreshToken, user.id);
    return [200, { accessToken, refreshToken, user }];
  }

  private async handleUpload(form: FormData): Promise<Reply> {
    const photo = this.findRecord('photo', form.get('photoId') as string);
    if (!photo) {
      return buildError(409, 'parent_not_synced');
    }
    this.storage.storeFile(
      photo.fileId,
      Buffer.from(await (form.get('file') as Blob).arrayBuffer()),
    );
    return [200, { remoteUrl: getPhotoRemoteUrl(photo.id) }];
  }

  private handleDownload(path: string): Reply {
    const photo = this.listRecords('photo').find(({ remoteUrl }) => remoteUrl === path);
    return photo ? [200, this.storage.files.get(photo.fileId)] : buildError(404, 'not_found');
  }
}
