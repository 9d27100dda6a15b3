import type {
  CellValue,
  ExportColumn,
  ExportRow,
  ExportTable,
} from '@/server/exports/export-table';
import { XML_DECLARATION, escapeXml } from '@/server/exports/formats/xml-text';

function formatData({ key }: ExportColumn, value: CellValue): string {
  if (value === null || value === '') {
    return '';
  }
  const text = value instanceof Date ? value.toISOString() : String(value);
  return `<Data name="${key}"><value>${escapeXml(text)}</value></Data>`;
}

/** There is no `description`, which viewers render as HTML. */
function formatPlacemark(
  { title, point, values }: ExportRow,
  columns: readonly ExportColumn[],
): string {
  const data = columns.map((column, index) => formatData(column, values[index] ?? null)).join('');
  return (
    `<Placemark><name>${escapeXml(title)}</name><ExtendedData>${data}</ExtendedData>` +
    `<Point><coordinates>${point.lng},${point.lat}</coordinates></Point></Placemark>\n`
  );
}

export async function* generateKml({
  title,
  columns,
  batches,
}: ExportTable): AsyncGenerator<string> {
  yield XML_DECLARATION;
  yield `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${title}</name>\n`;
  for await (const rows of batches) {
    yield rows.map((row) => formatPlacemark(row, columns)).join('');
  }
  yield '</Document></kml>\n';
}
