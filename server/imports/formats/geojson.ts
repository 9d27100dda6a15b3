import { JSONParser, TokenType } from '@streamparser/json';
import { z } from 'zod';
import { ApiError, createSizeLimitError } from '@/server/http/api-error';
import type { Feature } from '@/server/imports/formats/feature-table';
import { readChunks } from '@/server/imports/formats/read-chunks';
import { ImportFileError } from '@/server/imports/import-file-error';
import {
  MAX_DEPTH,
  MAX_ROW_BYTES,
  MAX_ROW_NODE_COUNT,
  assertCountLimit,
} from '@/server/imports/limits';

const positionSchema = z.array(z.unknown());

const pointSchema = z.union([
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.tuple([positionSchema]) }),
]);

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

function formatValue(value: unknown): string {
  return value === undefined || typeof value === 'object' ? '' : String(value);
}

function rejectFile(): never {
  throw new ImportFileError('damaged_file', { format: 'GeoJSON' });
}

function toFeature(value: unknown): Feature {
  const { id, geometry, properties } = featureSchema.safeParse(value).data ?? rejectFile();
  const { name, ...otherProperties } = properties;
  const position = pointSchema.safeParse(geometry).data?.coordinates.flat();
  // GIS programs number their features, so only an id with a letter in it can be a site's code.
  const hasCodeId = typeof id === 'string' && /[a-z]/i.test(id);
  return {
    name: formatValue(name),
    hasGeometry: Boolean(geometry),
    point: position ? { lat: formatValue(position[1]), lng: formatValue(position[0]) } : null,
    properties: Object.entries(hasCodeId ? { id, ...otherProperties } : otherProperties).map(
      ([key, property]) => [key, formatValue(property)],
    ),
  };
}

/** Streams the features of a `FeatureCollection`, or reads a lone `Feature`. */
export async function* readGeoJsonFeatures(bytes: Buffer): AsyncGenerator<Feature> {
  const parser = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  const features: Feature[] = [];
  let hasFeatures = false;
  let bufferedByteCount = 0;
  let depth = 0;
  let nodeCount = 0;
  // The parser also passes on what the other callbacks throw.
  parser.onError = (error) => {
    if (error instanceof ApiError) {
      throw error;
    }
    rejectFile();
  };
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      depth += 1;
      nodeCount += 1;
      assertCountLimit(depth, MAX_DEPTH, 'levels of JSON');
      assertCountLimit(nodeCount, MAX_ROW_NODE_COUNT, 'objects and arrays in one feature');
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth -= 1;
    }
  };
  parser.onValue = ({ value }) => {
    features.push(toFeature(value));
    hasFeatures = true;
    bufferedByteCount = 0;
    nodeCount = 0;
  };
  for await (const chunk of readChunks(bytes)) {
    bufferedByteCount += chunk.length;
    if (bufferedByteCount > MAX_ROW_BYTES) {
      throw createSizeLimitError('One feature', MAX_ROW_BYTES);
    }
    parser.write(chunk);
    yield* features.splice(0);
  }
  if (!parser.isEnded) {
    rejectFile();
  }
  if (!hasFeatures) {
    const root: { type?: unknown } = JSON.parse(bytes.toString());
    if (root.type === 'Feature') {
      yield toFeature(root);
    } else if (root.type !== 'FeatureCollection') {
      throw new ImportFileError('unsupported_format');
    }
  }
}
