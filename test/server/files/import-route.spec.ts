import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  DENVER_ROWS,
  DENVER_SITES,
  buildCsv,
  pickSiteFields,
  postImport,
} from '@/test/server/files/support/site-lists';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

const CLEAN_CSV = buildCsv(...DENVER_ROWS);
const CSV_WITH_PROBLEM = buildCsv(...DENVER_ROWS, 'DEN-0103,Blank,,');

let server;
let coordinator;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ coordinator } = await createTestOrg(server));
});
afterAll(() => server.stop());

async function pullSites() {
  return (await coordinator.pullAll()).changes.site.map(pickSiteFields);
}

describe('POST /imports/sites', () => {
  it('replies with the counts and the sites', async () => {
    expect((await postImport(coordinator, CLEAN_CSV)).body).toMatchObject({
      created: 2,
      updated: 0,
      unchanged: 0,
      sites: DENVER_SITES,
      problems: [],
      saved: true,
    });
  });

  it('stores each site with a primary candidate', async () => {
    await postImport(coordinator, CLEAN_CSV);
    const { site: sites, candidate: candidates } = (await coordinator.pullAll()).changes;
    expect(sites).toMatchObject(DENVER_SITES);
    expect(candidates).toMatchObject(
      sites.map(({ id, plannedLat }) => ({ siteId: id, kind: 'primary', plannedLat })),
    );
  });

  it('saves nothing in a dry run', async () => {
    const { body } = await postImport(coordinator, CLEAN_CSV, { dryRun: true });
    expect(body).toMatchObject({ created: 2, saved: false });
    expect(await pullSites()).toEqual([]);
  });

  it('changes nothing the second time', async () => {
    await postImport(coordinator, CLEAN_CSV);
    const { cursor } = await coordinator.pullAll();
    expect((await postImport(coordinator, CLEAN_CSV)).body.unchanged).toBe(2);
    expect((await coordinator.pullAll()).cursor).toBe(cursor);
  });

  it('creates each site once when two imports run together', async () => {
    const replies = await Promise.all([
      postImport(coordinator, CLEAN_CSV),
      postImport(coordinator, CLEAN_CSV),
    ]);
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 2]);
  });

  it('moves a site with its primary candidate, and records the change', async () => {
    await postImport(coordinator, CLEAN_CSV);
    const { cursor } = await coordinator.pullAll();
    await postImport(coordinator, buildCsv('00417,Water tank,39.92,-105.0625'));
    expect((await coordinator.pullAll(cursor)).changes).toMatchObject({
      site: [{ code: '00417', plannedLat: 39.92 }],
      candidate: [{ plannedLat: 39.92 }],
      history: [{ actorId: coordinator.id, previousValues: { plannedLat: 39.9125 } }],
    });
  });

  it('saves nothing when a row has a problem', async () => {
    const reply = await postImport(coordinator, CSV_WITH_PROBLEM);
    expect(reply).toMatchObject({
      status: 200,
      body: {
        saved: false,
        created: 0,
        problems: [{ row: 4, message: 'Latitude and longitude are blank.' }],
      },
    });
    expect(await pullSites()).toEqual([]);
  });

  it('leaves out the rows with problems on request', async () => {
    await postImport(coordinator, CSV_WITH_PROBLEM, { skipProblemRows: true });
    expect(await pullSites()).toEqual(DENVER_SITES);
  });

  it('never skips a problem of the whole file', async () => {
    const { body } = await postImport(coordinator, buildCsv('A-1,,-84.4,33.7'), {
      skipProblemRows: true,
    });
    expect(body.saved).toBe(false);
  });

  it('applies the chosen columns', async () => {
    await postImport(coordinator, buildCsv('A-1,,-84.4,33.7'), {
      columns: { plannedLat: 3, plannedLng: 2 },
    });
    expect(await pullSites()).toMatchObject([{ plannedLat: 33.7, plannedLng: -84.4 }]);
  });

  it.each(['{code:', '{"height":1}', '[1]'])('refuses the columns %s', async (columns) => {
    expect((await postImport(coordinator, CLEAN_CSV, { columns })).status).toBe(400);
  });

  it('requires a file', async () => {
    const form = new FormData();
    form.append('columns', '{}');
    expect((await coordinator.post('/imports/sites', form)).body.message).toBe(
      'file: This is required.',
    );
  });
});
