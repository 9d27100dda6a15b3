import { readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/limits';
import { SHEET_PATH, buildWorkbookParts } from '@/server/exports/formats/xlsx-parts';
import { buildZip } from '@/test/server/files/support/archives';
import { HEADER, listProblemCodes, postImport } from '@/test/server/files/support/site-lists';
import { createServerEnvironment } from '@/test/support/server-environment';
import { createTestOrg, type TestUser } from '@/test/support/server-org';
import { startServerProcess, type ServerProcess } from '@/test/support/server-process';

const MEGABYTE = 1024 * 1024;
const MAX_RESIDENT_MEGABYTES = 512;

const fillMegabytes = (count: number, text = ' ') => Array(count).fill(text.repeat(MEGABYTE));
const listCodes = (count: number) => Array.from({ length: count }, (_, index) => `S${index}`);
const listLines = (count: number) => [
  HEADER,
  ...listCodes(count).map((code) => `${code},Roof,39.5,-104.5`),
];

function formatSheetRow(line: string) {
  const cells = line.split(',').map((text) => `<c t="str"><v>${text}</v></c>`);
  return `<row>${cells.join('')}</row>`;
}

function buildWorkbook(lines: string[], otherParts = {}) {
  const sheet = `<sheetData>${lines.map(formatSheetRow).join('')}</sheetData>`;
  return buildZip({ ...buildWorkbookParts('Sites'), [SHEET_PATH]: sheet, ...otherParts });
}

let server: ServerProcess;
let coordinator: TestUser;

beforeAll(async () => {
  const environment = await createServerEnvironment();
  server = await startServerProcess(environment, {
    command: ['npm', 'run', 'server'],
    variables: { NODE_OPTIONS: '--max-old-space-size=256' },
  });
  ({ coordinator } = await createTestOrg(server));
  return async () => {
    await server.stop();
    await environment.dispose();
  };
});

const EXCESS_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1;

it.each([
  ['file', '20 MB', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ['CSV file', '100,000 rows', () => listLines(EXCESS_ROW_COUNT).join('\n')],
  ['quoted CSV file', '100,000 rows', () => HEADER + '\n"A",,1.5,1.5'.repeat(EXCESS_ROW_COUNT)],
  ['workbook', '100,000 rows', () => buildWorkbook(listLines(EXCESS_ROW_COUNT))],
  ['workbook', '150 MB', () => buildWorkbook([], { [SHEET_PATH]: fillMegabytes(151) })],
  ['workbook', '40 MB', () => buildWorkbook([], { 'xl/sharedStrings.xml': fillMegabytes(41) })],
  ['KMZ file', '150 MB', () => buildZip({ 'doc.kml': fillMegabytes(151) })],
  ['placemark', '4 MB', () => buildZip({ 'doc.kml': ['<kml><Placemark>', ...fillMegabytes(5)] })],
  ['KML file', '100,000 rows', () => `<kml>${'<Placemark/>'.repeat(EXCESS_ROW_COUNT)}</kml>`],
  ['KML file', '100 levels', () => `<kml>${'<Folder>'.repeat(100)}`],
  [
    'GeoJSON file',
    '100,000 rows',
    () => JSON.stringify({ features: Array(EXCESS_ROW_COUNT).fill({}) }),
  ],
  ['GeoJSON file', '100 levels', () => `{"features":${fillMegabytes(5, '[').join('')}`],
  ['GeoJSON feature', '200,000 objects', () => `{"features":[[${'{},'.repeat(MEGABYTE)}`],
])('refuses a %s past %s, and names the limit', async (_, limit, buildFile) => {
  const { status, body } = await postImport(coordinator, await buildFile());
  expect([status, body.message]).toEqual([413, expect.stringContaining(limit)]);
});

it('refuses an archive that understates its size', async () => {
  const kmz = await buildZip({ 'doc.kml': fillMegabytes(2) });
  const uncompressedSizeOffset = kmz.lastIndexOf('PK\x01\x02') + 24;
  kmz.writeUInt32LE(1000, uncompressedSizeOffset);
  expect(listProblemCodes((await postImport(coordinator, kmz)).body)).toEqual([
    [0, 'damaged_file'],
  ]);
});

it('reads a workbook of exactly 100,000 rows below a title', async () => {
  const workbook = await buildWorkbook(['Phase 2', ...listLines(MAX_IMPORT_ROW_COUNT), ',,,']);
  const { body } = await postImport(coordinator, workbook, { dryRun: true });
  expect(body.created).toBe(MAX_IMPORT_ROW_COUNT);
});

// Only Linux reports another process's peak. Elsewhere the heap limit still applies.
it.runIf(process.platform === 'linux')('has stayed within 512 MB for all of these', () => {
  const [, pid] = /"pid":(\d+)/.exec(server.getOutput());
  const [, peakKilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'));
  expect(Number(peakKilobytes) / 1024).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
