import type { Feature } from '@/server/imports/formats/feature-table';
import {
  copyText,
  findChild,
  listDescendants,
  readXmlElements,
  type XmlElement,
} from '@/server/imports/formats/xml';

const GEOMETRY_NAME = /^(Point|LineString|LinearRing|Polygon|MultiGeometry|Model|(Multi)?Track)$/;

/** A site drawn as a point together with its sector outlines still has one point. */
function readPoint(placemark: XmlElement): Feature['point'] {
  const [point, otherPoint] = listDescendants(placemark, 'Point');
  if (!point || otherPoint) {
    return null;
  }
  const text = copyText(findChild(point, 'coordinates'));
  const values = text.split(',');
  const [lng = '', lat = ''] = values;
  // More than longitude, latitude and altitude means decimal commas, which are refused as invalid.
  return values.length > 3 ? { lat: text, lng: text } : { lat, lng };
}

function readProperties(extendedData: XmlElement): Feature['properties'] {
  return [
    ...listDescendants(extendedData, 'Data'),
    ...listDescendants(extendedData, 'SimpleData'),
  ].map((data) => [data.attributes.name ?? '', copyText(findChild(data, 'value') ?? data)]);
}

export async function* readPlacemarks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Feature> {
  for await (const placemark of readXmlElements(chunks, 'Placemark', 'KML')) {
    const extendedData = findChild(placemark, 'ExtendedData');
    yield {
      name: copyText(findChild(placemark, 'name')),
      hasGeometry: placemark.children.some(({ name }) => GEOMETRY_NAME.test(name)),
      point: readPoint(placemark),
      properties: extendedData ? readProperties(extendedData) : [],
    };
  }
}
