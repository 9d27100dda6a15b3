import { expect, it, onTestFinished } from 'vitest';
import { readReferenceFile } from '@/test/reference/reference-data';
import { postImport } from '@/test/server/files/support/site-lists';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

it("refuses Howard County's towers, which are in State Plane feet", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { coordinator } = await createTestOrg(server);
  const file = readReferenceFile('site-lists/howard_county_towers_projected.csv');

  const { body } = await postImport(coordinator, file, { skipProblemRows: true });

  expect(body.problems).toMatchObject([
    {
      message: expect.stringMatching(/^No latitude and longitude in degrees were found.*projected/),
    },
  ]);
  expect((await coordinator.pullAll()).changes.site).toEqual([]);
});
