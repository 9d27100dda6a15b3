import { describe, expect, it } from 'vitest';
import { buildZip } from '@/test/server/files/support/archives';
import { DENVER_SITES, readProblemCodes, readSites } from '@/test/server/files/support/site-lists';

const [SITE] = DENVER_SITES;
const POINT = '<Point><coordinates>\n -104.995, 39.7525,1600\n</coordinates></Point>';
const LINE = '<LineString><coordinates>-105,39 -105,40</coordinates></LineString>';
const NAMED_POINT = `<name>DEN-0101</name>${POINT}`;
const NAMED_SITE = { ...SITE, name: 'DEN-0101' };

function buildKml(...placemarks: string[]) {
  const body = placemarks.map((content) => `<Placemark>${content}</Placemark>`).join('');
  return `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2">
    <Document><name>Wave 2</name><Folder><Folder>${body}</Folder></Folder></Document></kml>`;
}

function buildFeature(properties, coordinates = [-104.995, 39.7525], type = 'Point') {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function buildGeoJson(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('a KML file', () => {
  it("takes a placemark's name as its code", async () => {
    expect(await readSites(buildKml(NAMED_POINT))).toEqual([NAMED_SITE]);
  });

  it.each([
    ['Data', '<Data name="Site ID"><displayName>ID</displayName><value>DEN-0101</value></Data>'],
    ['SchemaData', '<SchemaData><SimpleData name="SITE_CODE">DEN-0101</SimpleData></SchemaData>'],
  ])('reads the code from %s', async (_, data) => {
    const placemark = `<name><![CDATA[Peña rooftop]]></name><ExtendedData>${data}</ExtendedData>`;
    expect(await readSites(buildKml(placemark + POINT))).toEqual([SITE]);
  });

  it('reads elements with a namespace prefix', async () => {
    const content = buildKml(NAMED_POINT).replace(/<(\/?)(?=\w)/g, '<$1kml:');
    expect(await readSites(content)).toEqual([NAMED_SITE]);
  });

  it('reads the one point of a multi-geometry', async () => {
    const placemark = `<name>DEN-0101</name><MultiGeometry>${LINE}${POINT}</MultiGeometry>`;
    expect(await readSites(buildKml(placemark))).toEqual([NAMED_SITE]);
  });

  it.each([
    ['not_a_point', LINE],
    ['missing_position', ''],
    ['invalid_latitude', '<Point><coordinates>13,40,52,52,0</coordinates></Point>'],
  ])('reports a placemark with %s by its number', async (code, geometry) => {
    expect(await readProblemCodes(buildKml(NAMED_POINT, `<name>B</name>${geometry}`))).toEqual([
      [2, code],
    ]);
  });

  it('that is truncated is reported as damaged', async () => {
    expect(await readProblemCodes(buildKml(NAMED_POINT).slice(0, -20))).toEqual([
      [0, 'damaged_file'],
    ]);
  });

  it('expands no custom entity', async () => {
    const content = buildKml(`<name>&code;</name>${POINT}`).replace(
      '?>',
      '?><!DOCTYPE kml [<!ENTITY code "A-1">]>',
    );
    expect(await readProblemCodes(content)).toEqual([[0, 'damaged_file']]);
  });
});

describe('a KMZ file', () => {
  it('gives the placemarks of all its documents', async () => {
    const kmz = await buildZip({
      'doc.kml': buildKml(),
      'files/pin.png': '',
      'files/Sites.KML': buildKml(NAMED_POINT),
    });
    expect(await readSites(kmz)).toEqual([NAMED_SITE]);
  });

  it('needs a KML document', async () => {
    expect(await readProblemCodes(await buildZip({ 'sites.shp': 'x' }))).toEqual([
      [0, 'unsupported_format'],
    ]);
  });
});

describe('a GeoJSON file', () => {
  const feature = buildFeature({ site_id: 'DEN-0101', Name: 'Peña rooftop', sectors: [1, 2] });

  it.each([
    ['a collection', buildGeoJson(feature)],
    ['a lone feature', JSON.stringify(feature)],
    [
      'a multi-point of one',
      buildGeoJson(buildFeature(feature.properties, [[-104.995, 39.7525]], 'MultiPoint')),
    ],
    [
      'a code as the feature id',
      buildGeoJson({ id: 'DEN-0101', ...buildFeature({ name: 'Peña rooftop' }) }),
    ],
  ])('with %s gives the clean result', async (_, content) => {
    expect(await readSites(content)).toEqual([SITE]);
  });

  it('reports a feature without geometry', async () => {
    expect(await readProblemCodes(buildGeoJson({ ...feature, geometry: null }))).toEqual([
      [1, 'missing_position'],
    ]);
  });

  it.each([
    ['columns_projected', buildGeoJson(buildFeature(feature.properties, [500428.3, 4400287.1]))],
    ['columns_swapped', buildGeoJson(buildFeature(feature.properties, [39.7525, -104.995]))],
    ['damaged_file', buildGeoJson(feature, feature).slice(0, -30)],
    ['unsupported_format', '[{"code":"A-1"}]'],
  ])('is refused with %s', async (code, content) => {
    expect(await readProblemCodes(content)).toEqual([[0, code]]);
  });
});
