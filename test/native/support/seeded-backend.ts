import { BUILT_IN_TEMPLATES } from '@/domain/forms/built-in/templates';
import { FakeBackend } from '@/test/fake/fake-backend';
import { handleRequest } from '@/test/native/support/native-xhr';
import {
  buildAssetItem,
  buildCreateItem,
  buildJobItem,
  buildPhotoItem,
  buildSiteItem,
  buildUpdateItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';

function routeRequestsTo(backend: FakeBackend) {
  handleRequest.mockImplementation(async ({ url, headers, body }) => {
    const { pathname, searchParams } = new URL(url);
    const request = {
      url: pathname,
      params: Object.fromEntries(searchParams),
      headers,
      data: body,
    };
    const { status, data } =
      pathname === '/health'
        ? { status: 200, data: '{}' }
        : await backend.httpAdapter(request).catch((error) => error.response);
    return { status, contentType: 'application/json', body: data };
  });
}

/** Serves an org with one record of each kind, whose admin is also the assignee of its jobs. */
export async function startSeededBackend() {
  const backend = new FakeBackend();
  routeRequestsTo(backend);
  const admin = backend.insertUser('admin');
  const [template] = BUILT_IN_TEMPLATES.map((fields) =>
    backend.insertRecord('formTemplate', fields),
  );

  async function pushItem(item) {
    const { results } = await backend.storage.push(admin, [item]);
    expect(results).toEqual([expect.objectContaining({ status: 'ok' })]);
    return item.entityId;
  }

  const siteId = await pushItem(buildSiteItem());

  async function startJob(type: string) {
    const jobId = await pushItem(buildJobItem(siteId, admin.id, { type }));
    return pushItem(buildUpdateItem('job', jobId, { status: 'in_progress' }));
  }

  const [candidate] = backend.listRecords('candidate');
  const surveyJobId = await startJob(template.type);
  const assetId = await pushItem(buildAssetItem(siteId, { type: 'cpe' }));
  await pushItem(buildWifiDetailItem(assetId));
  const photoId = await pushItem(buildPhotoItem('asset', assetId));
  backend.storage.storeFile(backend.findRecord('photo', photoId).fileId, Uint8Array.of(0xff, 0xd8));
  const survey = {
    jobId: surveyJobId,
    candidateId: candidate.id,
    templateId: template.id,
    templateVersion: 1,
    values: {},
  };

  return {
    email: admin.email,
    ids: {
      user: admin.id,
      site: siteId,
      candidate: candidate.id,
      surveyJob: surveyJobId,
      installJob: await startJob('wifi_install'),
      auditJob: await startJob('asset_audit'),
      survey: await pushItem(buildCreateItem('surveyResponse', survey)),
      asset: assetId,
      violation: await pushItem(buildViolationItem(siteId)),
      photo: photoId,
    },
  };
}
