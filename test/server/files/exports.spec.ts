import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { EXPORT_FORMATS, EXPORT_SUBJECTS } from '@/domain/downloads/protocol';
import { startJob } from '@/test/server/files/support/jobs';
import { postImport } from '@/test/server/files/support/site-lists';
import {
  buildAssetItem,
  buildSiteItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function downloadExport({ coordinator }, fileName) {
  return coordinator.requestBody('GET', `/exports/${fileName}`);
}

async function readCsv(org, subject) {
  return parse(await downloadExport(org, `${subject}.csv`), { bom: true, columns: true });
}

async function readSheet(org, subject) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    await downloadExport(org, `${subject}.xlsx`),
  );
  const [headers, ...rows] = workbook.worksheets[0].getSheetValues().slice(1);
  return rows.map((row) =>
    Object.fromEntries(row.flatMap((value, index) => [[headers[index], value]])),
  );
}

async function readFeatures(org, subject) {
  return JSON.parse(await downloadExport(org, `${subject}.geojson`)).features;
}

async function readPlacemarks(org, subject) {
  return (
    String(await downloadExport(org, `${subject}.kml`)).match(/<Placemark>.*?<\/Placemark>/gs) ?? []
  );
}

const READERS = { csv: readCsv, xlsx: readSheet, geojson: readFeatures, kml: readPlacemarks };

describe('exported sites', () => {
  const SITES = [
    { code: '00417', name: '=1+1', plannedLat: 39.912512345678913, plannedLng: -105.0625 },
    { code: '417', name: '<b>Tank</b> & "mast" ]]>', plannedLat: 39.9, plannedLng: -105 },
    { code: 'A-1', name: "'@home; Peña, 塔 📡\nrear", plannedLat: 51.5, plannedLng: -1e-7 },
    { code: 'B-1', name: '_x000A_', plannedLat: 40, plannedLng: -105 },
  ];
  let org;

  beforeAll(async () => {
    org = await createTestOrg(server);
    await org.coordinator.seedItems(
      SITES.map((site) => buildSiteItem({ ...site, geofenceRadiusM: 75 })),
    );
  });

  it.each(EXPORT_FORMATS)(
    'import into another org from %s with the same values',
    async (format) => {
      const { coordinator } = await createTestOrg(server);
      await postImport(coordinator, await downloadExport(org, `sites.${format}`));
      const { site: sites } = (await coordinator.pullAll()).changes;
      expect(sites).toMatchObject(SITES.map((site) => ({ ...site, geofenceRadiusM: 75 })));
    },
  );

  it('escape a formula in CSV, but not a negative number', async () => {
    expect((await readCsv(org, 'sites'))[0]).toMatchObject({
      'Site name': "'=1+1",
      Longitude: '-105.0625',
    });
  });

  it('hold text and numbers as such in XLSX', async () => {
    expect((await readSheet(org, 'sites'))[0]).toMatchObject({
      'Site code': '00417',
      'Site name': '=1+1',
      Longitude: -105.0625,
    });
  });

  it('escape markup in KML', async () => {
    expect((await readPlacemarks(org, 'sites'))[1]).toContain(
      '<name>&lt;b&gt;Tank&lt;/b&gt; &amp; &quot;mast&quot; ]]&gt;</name>',
    );
  });

  it('are an attachment with a dated name', async () => {
    const { headers } = await org.coordinator.get('/exports/sites.csv');
    expect(headers.get('content-disposition')).toMatch(
      /^attachment; filename="sites-[\d-]{10}\.csv"$/,
    );
  });

  it('exist in no other format', async () => {
    expect((await org.coordinator.get('/exports/sites.pdf')).status).toBe(404);
  });
});

describe('exported sites with any text and position', () => {
  const SITE_COUNT = 900;
  let org;

  beforeAll(async () => {
    const fragments = [
      ...'aZ0 ,;|\t\n\r"\'=+-@<>&\\\x01\x7f\u200b\ufeff',
      'é',
      'e\u0301',
      '📡',
      '_x0041_',
      '#N/A',
      '1.5E+10',
      '="1"',
      'Total',
    ];
    const text = fc
      .string({ unit: fc.constantFrom(...fragments), maxLength: 5 })
      .filter((value) => value.trim() !== '');
    const buildDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
    const site = fc.record({
      code: text,
      name: text,
      plannedLat: buildDegrees(90),
      plannedLng: buildDegrees(180),
    });
    const sites = fc.sample(site, { seed: 3, numRuns: SITE_COUNT });
    org = await createTestOrg(server);
    const items = sites.map((fields, index) =>
      buildSiteItem({ ...fields, code: `${fields.code}/${index}` }),
    );
    await org.coordinator.seedItems(items.slice(0, 500));
    await org.coordinator.seedItems(items.slice(500));
  });

  it.each(EXPORT_FORMATS)('import again unchanged from %s', async (format) => {
    const { body } = await postImport(
      org.coordinator,
      await downloadExport(org, `sites.${format}`),
      { dryRun: true },
    );
    expect(body.problems).toEqual([]);
    expect(body.sites.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
    expect(body.unchanged).toBe(SITE_COUNT);
  });
});

describe('exported field work', () => {
  const FILES = EXPORT_SUBJECTS.flatMap((subject) =>
    EXPORT_FORMATS.map((format) => [subject, format]),
  );
  let org;
  let emptyOrg;

  beforeAll(async () => {
    [org, emptyOrg] = await Promise.all([createTestOrg(server), createTestOrg(server)]);
    const job = await startJob(org, 'cbrs_survey', { code: 'DEN-1' });
    await job.addSurvey({ notes: 'Superseded' });
    await job.addSurvey(
      { notes: 'Latest', antennaGain__2: -3, verdictReason: 'Hidden' },
      { repeatCounts: { antenna: 2 } },
    );
    await job.addSurvey({ notes: 'Draft' }, { status: 'draft' });
    const asset = buildAssetItem(job.siteId, { type: 'cpe', serial: '0012', mountHeightM: 5.6 });
    await org.surveyor.seedItems([
      asset,
      buildWifiDetailItem(asset.entityId),
      buildViolationItem(job.siteId, { createdAt: '2026-05-04T10:30:00Z' }),
      buildViolationItem(job.siteId, { voidReason: 'Wrong pole' }),
    ]);
  });

  it.each(FILES)('has one record in %s.%s', async (subject, format) => {
    expect(await READERS[format](org, subject)).toHaveLength(1);
  });

  it.each(FILES)("has none in another org's %s.%s", async (subject, format) => {
    expect(await READERS[format](emptyOrg, subject)).toEqual([]);
  });

  it('holds the latest submitted survey, with a column for each sector', async () => {
    expect(await readSheet(org, 'surveys')).toMatchObject([
      {
        Notes: 'Latest',
        'Antenna center height (m)': 7.6,
        'Indoors?': false,
        'Sector 1: Antenna gain (dBi)': 16,
        'Sector 2: Antenna gain (dBi)': -3,
      },
    ]);
  });

  it('omits the answer to a hidden question', async () => {
    expect((await readCsv(org, 'surveys'))[0].Reason).toBe('');
  });

  it('places an asset without a position at its site', async () => {
    expect(await readFeatures(org, 'assets')).toMatchObject([
      {
        geometry: { coordinates: [-104.995, 39.7525] },
        properties: {
          siteCode: 'DEN-1',
          serial: '0012',
          mountHeightM: 5.6,
          signalDbm: -55,
          lat: null,
        },
      },
    ]);
  });

  it('holds an instant as a date in XLSX', async () => {
    expect((await readSheet(org, 'violations'))[0]['Logged (UTC)']).toEqual(
      new Date('2026-05-04T10:30:00Z'),
    );
  });
});
