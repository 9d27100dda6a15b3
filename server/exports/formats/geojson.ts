import type { ExportColumn, ExportRow, ExportTable } from '@/server/exports/export-table';

function formatFeature({ point, values }: ExportRow, columns: readonly ExportColumn[]): string {
  return JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: Object.fromEntries(columns.map(({ key }, index) => [key, values[index]])),
  });
}

export async function* generateGeoJson({ columns, batches }: ExportTable): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of batches) {
    yield separator + rows.map((row) => formatFeature(row, columns)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
