import { describe, expect, it } from 'vitest';
import {
  DENVER_ROWS,
  DENVER_SITES,
  buildCsv,
  previewImport,
  readProblemCodes,
  readSites,
} from '@/test/server/files/support/site-lists';

const BERLIN_SITES = [{ code: 'BER-1', name: 'Mitte', plannedLat: 52.52, plannedLng: 13.405 }];
const ANTARCTIC_CSV = buildCsv('ATL-1,,-84.388,33.749', 'ATL-2,,-84.39,33.76');

describe('matching stored sites', () => {
  const previewRow = (row) => previewImport(buildCsv(row), { storedSites: DENVER_SITES });

  it('ignores the case of a code', async () => {
    const { sites } = await previewRow('den-0101,Peña rooftop,39.7525,-104.995');
    expect(sites).toMatchObject([{ code: 'DEN-0101', outcome: 'unchanged' }]);
  });

  it('keeps the stored name when the file has none', async () => {
    const { sites } = await previewRow('DEN-0101,,39.7525,-104.995');
    expect(sites).toMatchObject([{ name: 'Peña rooftop', outcome: 'unchanged' }]);
  });

  it('gives the previous values of only the fields that change', async () => {
    const { sites } = await previewRow('DEN-0101,Peña garage,39.7525,-104.995');
    expect(sites[0].previous).toEqual({ name: 'Peña rooftop' });
  });

  it('reports a code that has lost its leading zeros', async () => {
    const { problems } = await previewRow('417,Water tank,39.9125,-105.0625');
    expect(problems).toMatchObject([
      { code: 'lost_leading_zeros', params: { existingCode: '00417' } },
    ]);
  });
});

describe('swapped coordinates', () => {
  it('are certain when the latitudes are out of range', async () => {
    const content = `Site,Name,Long,Lat\n${DENVER_ROWS.join('\n')}`;
    expect(await readProblemCodes(content)).toEqual([[0, 'columns_swapped']]);
  });

  it('are suspected when the sites land in Antarctica', async () => {
    expect(await readProblemCodes(ANTARCTIC_CSV)).toEqual([[0, 'columns_look_swapped']]);
  });

  it("are suspected when swapping brings the sites near the org's others", async () => {
    const codes = await readProblemCodes(buildCsv('MUC-1,,11.58,48.14'), {
      storedSites: BERLIN_SITES,
    });
    expect(codes).toEqual([[0, 'columns_look_swapped']]);
  });

  it("are suspected in one row that is unlike the file's others", async () => {
    const content = buildCsv('A,,48.1,11.5', 'B,,48.2,11.6', 'C,,11.7,48.3', 'D,,48.4,11.8');
    expect(await readProblemCodes(content)).toEqual([[4, 'row_looks_swapped']]);
  });

  it('are not suspected in a new, distant market', async () => {
    expect(await readSites(buildCsv(...DENVER_ROWS), { storedSites: BERLIN_SITES })).toEqual(
      DENVER_SITES,
    );
  });

  it('are corrected by choosing the columns', async () => {
    const columns = { plannedLat: 'Longitude', plannedLng: 'Latitude' };
    const [site] = await readSites(ANTARCTIC_CSV, { columns });
    expect(site).toMatchObject({ plannedLat: 33.749, plannedLng: -84.388 });
  });

  it('can be accepted as written', async () => {
    const [site] = await readSites(ANTARCTIC_CSV, { acceptUnusualPositions: true });
    expect(site).toMatchObject({ plannedLat: -84.388, plannedLng: 33.749 });
  });
});
