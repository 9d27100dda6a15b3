import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { siteSchema } from '@/domain/records/site';
import {
  DENVER_ROWS,
  DENVER_SITES,
  HEADER,
  previewImport,
  readProblemCodes,
  readSites,
} from '@/test/server/files/support/site-lists';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };
const BODY = DENVER_ROWS.join('\n');

describe('column detection', () => {
  it.each([
    'SITE_CODE,SITE_NAME,LAT_DD,LONG_DD',
    'siteId,siteName,plannedLat,plannedLng',
    'Site #,Name,Latitude (°N),Longitude [WGS 84]',
    'Site No.,Site,GPS Lat.,GPS Lon.',
    'ID,Site,Y,X',
    'Carrier Site ID,Tower name,Antenna latitude NAD83,Antenna longitude NAD83',
    'Código del sitio,Nombre,Latitud,Longitud',
    'Site ID,Name,Location,\n,,Lat,Long',
  ])('reads the header %j', async (header) => {
    expect(await readSites(`${header}\n${BODY}`)).toEqual(DENVER_SITES);
  });

  it.each([
    ['Coordinates', '"39.7525, -104.995"'],
    ['Lat/Long', '39°45\'09"N 104°59\'42"W'],
    ['"Coordinates (lon, lat)"', '"-104.995, 39.7525"'],
    ['WKT', 'POINT (-104.995 39.7525)'],
    ['Lat (N),Long (W)', '39.7525,104.995'],
    ['X,Y,Lat,Long', '500428,4400287,39.7525,-104.995'],
    ['Lat,Long,Direction', '39.7525,-104.995,120'],
    ['Lat,Long,Sec', '39.7525,-104.995,1'],
    [
      'Lat Deg,Lat Min,Lat Sec,Lat Dir,Long Deg,Long Min,Long Sec,Long Dir',
      '39,45,9,N,104,59,42,W',
    ],
    ['Latitude,,,Longitude,,\n,Deg,Min,Sec,Deg,Min,Sec', '39,45,9,-104,59,42'],
  ])('reads a position under %j', async (header, cells) => {
    expect(await readSites(`Site,${header}\nA-1,${cells}`)).toMatchObject([
      { plannedLat: 39.7525, plannedLng: -104.995 },
    ]);
  });

  it('converts a geofence radius in feet', async () => {
    const { sites } = await previewImport('Site,Lat,Long,Geofence (ft)\nA-1,39.7,-105,500');
    expect(sites).toMatchObject([{ geofenceRadiusM: 152 }]);
  });

  it('asks which of two like columns is meant', async () => {
    const { problems } = await previewImport('Site,Lat (old),Lat (new),Long\nA-1,39.7,39.8,-105');
    expect(problems).toMatchObject([
      { code: 'ambiguous_columns', params: { first: 'Lat (old)', second: 'Lat (new)' } },
    ]);
  });

  it('offers unknown headers with their first values', async () => {
    expect(await previewImport('Kennung;Breite;Länge\nB-1;52,52;13,4')).toMatchObject({
      problems: [{ code: 'no_coordinate_columns' }, { code: 'no_code_column' }],
      columns: [
        { index: 0, header: 'Kennung', samples: ['B-1'] },
        { index: 1, header: 'Breite', samples: ['52,52'] },
        { index: 2, header: 'Länge', samples: ['13,4'] },
      ],
    });
  });

  it('finds the columns in any order, case and delimiter', async () => {
    const table = [`${HEADER},Azimuth`, ...DENVER_ROWS.map((row) => `${row},120`)];
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    const delimiters = fc.constantFrom(',', ';', '\t', '|');
    const property = fc.asyncProperty(
      order,
      delimiters,
      fc.boolean(),
      async (indexes, delimiter, isUpperCase) => {
        const [header, ...rows] = table.map((row) =>
          indexes.map((index) => row.split(',')[index]).join(delimiter),
        );
        const content = [isUpperCase ? header.toUpperCase() : header, ...rows].join('\n');
        expect(await readSites(content)).toEqual(DENVER_SITES);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives valid sites or problems for any text', async () => {
    const fragments = [
      HEADER,
      ...DENVER_ROWS,
      '\n',
      '\n',
      ',',
      ';',
      '"',
      '\0',
      '-',
      '91',
      '<',
      '{',
      'Lat',
    ];
    const importedSchema = siteSchema.pick({
      code: true,
      name: true,
      plannedLat: true,
      plannedLng: true,
    });
    const property = fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 20 }),
      fc.constantFrom('', `${HEADER}\n`),
      async (text, header) => {
        const { sites, problems } = await previewImport(header + text);
        return (
          sites.length + problems.length > 0 &&
          sites.every((site) => importedSchema.safeParse(site).success)
        );
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('chosen columns', () => {
  it('read a file without a header from its first row', async () => {
    const columns = { code: 0, name: 1, plannedLat: 2, plannedLng: 3 };
    expect(await readSites(BODY, { columns })).toEqual(DENVER_SITES);
  });

  it('can be named by header, and leave the other fields to detection', async () => {
    const columns = { code: 'usid' };
    expect(await readSites(`USID,Name,Lat,Long\n${BODY}`, { columns })).toEqual(DENVER_SITES);
  });

  it('must exist', async () => {
    const columns = { name: 'Address' };
    expect(await readProblemCodes(`${HEADER}\n${BODY}`, { columns })).toEqual([
      [0, 'unknown_column'],
    ]);
  });
});
