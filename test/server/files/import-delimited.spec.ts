import { describe, expect, it } from 'vitest';
import {
  DENVER_ROWS,
  DENVER_SITES,
  HEADER,
  buildCsv,
  previewImport,
  readProblemCodes,
  readSites,
} from '@/test/server/files/support/site-lists';

const CLEAN_CSV = buildCsv(...DENVER_ROWS);
const [FIRST_ROW, SECOND_ROW] = DENVER_ROWS;

describe('a delimited file', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['pipes', CLEAN_CSV.replaceAll(',', '|')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['a byte order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}\r\n`],
    ['mixed line endings', `${HEADER}\r${FIRST_ROW}\r\n${SECOND_ROW}\n`],
    ['padded, quoted cells', CLEAN_CSV.replace(/[^,\n]+/g, ' "$&" ')],
    ['a title above the header', `Denver sites, wave 2\nSite count,2\n\n${CLEAN_CSV}`],
    ['empty rows', `\n,,,\n${buildCsv('', FIRST_ROW, ',,,', SECOND_ROW, ' ')}`],
    ['trailing separators', buildCsv(`${FIRST_ROW},`, `${SECOND_ROW},,`)],
    ['a repeated header', buildCsv(FIRST_ROW, HEADER, SECOND_ROW)],
    ['a row of units', buildCsv(',,deg,deg', ...DENVER_ROWS)],
    ['a row of sums', buildCsv(...DENVER_ROWS, 'Total,,79.665,-210.0575')],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00a0')],
    ['a count below the table', buildCsv(...DENVER_ROWS, 'Total: 2,,,')],
    ['a code kept as a text formula', CLEAN_CSV.replace('00417', '"=""00417"""')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['unquoted seconds', buildCsv('DEN-0101,Peña rooftop,39°45\'09"N,104°59\'42"W', SECOND_ROW)],
    ['a row for each sector', buildCsv(FIRST_ROW, SECOND_ROW, 'den-0101,,39-45-09,-104-59-42')],
    ['sector rows without a position', buildCsv(FIRST_ROW, 'DEN-0101,,,', SECOND_ROW)],
  ])('with %s gives the clean result', async (_, content) => {
    expect(await readSites(content)).toEqual(DENVER_SITES);
  });

  it('gives a site without a name its code', async () => {
    expect(await readSites(buildCsv('A-1,,39.7,-105'))).toMatchObject([{ name: 'A-1' }]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const content = `Title\n\n${buildCsv('A-1,"Two\nlines",39.7,-105', '', 'A-2,Mast,,')}`;
    expect(await readProblemCodes(content)).toEqual([[6, 'missing_position']]);
  });

  it.each(
    [
      ['A-1,Mast,,', 'missing_position'],
      ['A-1,Mast,,-105', 'missing_latitude'],
      ['A-1,Mast,39.7', 'missing_longitude'],
      ['A-1,Mast,0,0', 'zero_position'],
      ['A-1,Mast,TBD,-105', 'invalid_latitude'],
      ['A-1,Mast,39.7,-205', 'invalid_longitude'],
      ['A-1,Mast,-105,39.7', 'row_swapped'],
      ['A-1,Mast,39.7,105', 'minus_looks_missing'],
      ['A-1,Mast,4400287,500428', 'row_projected'],
      ['A-1,Mast,39,75,-105,05', 'extra_cells'],
      [',Mast,39.7,-105', 'missing_code'],
      ['#REF!,Mast,39.7,-105', 'spreadsheet_error'],
      ['1.23457E+11,Mast,39.7,-105', 'rounded_code'],
      [`${'A'.repeat(201)},Mast,39.7,-105`, 'code_too_long'],
      [`A-1,${'a'.repeat(10_001)},39.7,-105`, 'name_too_long'],
    ].map(([row, code]) => ({ row, code })),
  )('reports a row with $code', async ({ row, code }) => {
    expect(await readProblemCodes(buildCsv(...DENVER_ROWS, row))).toEqual([[4, code]]);
  });

  it('leaves out a site whose sector rows disagree, and reports each of them', async () => {
    expect(await previewImport(buildCsv(...DENVER_ROWS, 'DEN-0101,,39.76,-104.995'))).toMatchObject(
      {
        sites: [{ code: '00417' }],
        problems: [
          { row: 2, message: 'Site DEN-0101 is also in row 4, with a different position.' },
          { row: 4, message: 'Site DEN-0101 is also in row 2, with a different position.' },
        ],
      },
    );
  });

  it.each([
    ['Windows-1252 text', Buffer.from(CLEAN_CSV, 'latin1'), 'not_utf8'],
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), 'not_utf8'],
    ['UTF-16 text without a byte order mark', Buffer.from(HEADER, 'utf16le'), 'not_utf8'],
    ['an old Excel file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacy_workbook'],
    ['a PDF', '%PDF-1.7', 'unsupported_format'],
    ['an empty file', '', 'no_sites'],
    ['only a header', HEADER, 'no_sites'],
    ['an unclosed quote', buildCsv('A-1,"Mast,39.7,-105', FIRST_ROW), 'invalid_quote'],
    [
      'a quote that a later row closes',
      buildCsv('A-1,"Mast,39.7,-105', 'A-2,"Tank, north",39.8,-105'),
      'invalid_quote',
    ],
    ['projected columns', 'Site,Easting,Northing\nA-1,500428.3,4400287.1', 'columns_projected'],
    ['projected WKT', 'UID,geom\n7,POINT (1310416.1 601941.4)', 'columns_projected'],
  ])('refuses %s as a whole', async (_, content, code) => {
    expect(await readProblemCodes(content)).toEqual([[0, code]]);
  });
});
