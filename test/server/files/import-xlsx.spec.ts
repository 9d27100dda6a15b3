import ExcelJS from 'exceljs';
import { describe, expect, it } from 'vitest';
import {
  DENVER_SITES,
  HEADER,
  previewImport,
  readProblemCodes,
  readSites,
} from '@/test/server/files/support/site-lists';

const TABLE = [HEADER.split(','), ...DENVER_SITES.map((site) => Object.values(site))];

/** A workbook whose second sheet holds `TABLE`, after `editSheet` has run on it. */
async function buildWorkbook(editSheet: (sheet: ExcelJS.Worksheet) => unknown) {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Cover').addRows([['Denver wave 2'], ['Site', 'Name'], ['Revision', 3]]);
  const sheet = workbook.addWorksheet('Sites');
  sheet.addRows(TABLE);
  editSheet(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

describe('a workbook', () => {
  it.each([
    ['a zero-padded numeric code', 'A3', { value: 417, numFmt: '00000' }],
    ['a prefix in a number format', 'A2', { value: 101, numFmt: '"DEN-"0000' }],
    ['a coordinate shown rounded', 'C2', { numFmt: '0.0' }],
    ['a coordinate stored as text', 'D2', { value: '-104,995' }],
    ['an angle stored as a duration', 'C2', { value: 39.7525 / 24, numFmt: '[h]:mm:ss' }],
    ['a numeric formula', 'C2', { value: { formula: '39+45.15/60', result: 39.7525 } }],
    ['a text formula', 'A2', { value: { formula: '"DEN-"&"0101"', result: 'DEN-0101' } }],
    [
      'rich text',
      'B2',
      { value: { richText: [{ text: 'Peña ', font: { bold: true } }, { text: 'rooftop' }] } },
    ],
    ['a hyperlink', 'B2', { value: { text: 'Peña rooftop', hyperlink: 'https://example.com' } }],
    ['a note far from the table', 'XFD9', { value: 'Checked' }],
  ])('with %s gives the clean result', async (_, address, cell) => {
    const workbook = await buildWorkbook((sheet) => Object.assign(sheet.getCell(address), cell));
    expect(await readSites(workbook)).toEqual(DENVER_SITES);
  });

  it('reports the row number of the sheet, below a merged title', async () => {
    const workbook = await buildWorkbook((sheet) => {
      sheet.spliceRows(1, 0, ['Site coordinates'], []);
      sheet.mergeCells('A1:D1');
      sheet.getCell('A9').value = 'DEN-0102';
    });
    expect(await readProblemCodes(workbook)).toEqual([[9, 'missing_position']]);
  });

  it('collapses sector rows under merged site cells', async () => {
    const workbook = await buildWorkbook((sheet) => {
      sheet.getColumn('E').values = ['Sector', 1, 1, 2];
      ['A', 'B', 'C', 'D'].forEach((column) => sheet.mergeCells(`${column}3:${column}4`));
    });
    expect(await readSites(workbook)).toEqual(DENVER_SITES);
  });

  it('keeps multi-byte characters that span chunks', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `${index}${'塔'.repeat(3000)}`);
    const workbook = await buildWorkbook((sheet) =>
      sheet.addRows(names.map((name, index) => [index, name, 39.7, -105])),
    );
    expect((await readSites(workbook)).slice(2).map(({ name }) => name)).toEqual(names);
  });

  it('ignores a hidden sheet', async () => {
    const workbook = await buildWorkbook((sheet) =>
      sheet.workbook.addWorksheet('Old', { state: 'hidden' }).addRows(TABLE),
    );
    expect(await readSites(workbook)).toEqual(DENVER_SITES);
  });

  describe('with two site lists', () => {
    const addSheet = (sheet) => sheet.workbook.addWorksheet('Wave 3').addRows(TABLE.slice(0, 2));

    it('asks for a sheet', async () => {
      expect(await previewImport(await buildWorkbook(addSheet))).toMatchObject({
        problems: [{ code: 'several_sheets', params: { sheets: 'Sites, Wave 3' } }],
        sheetNames: ['Cover', 'Sites', 'Wave 3'],
      });
    });

    it('reads the chosen sheet', async () => {
      expect(await readSites(await buildWorkbook(addSheet), { sheet: 'Wave 3' })).toEqual([
        DENVER_SITES[0],
      ]);
    });
  });

  it('that is truncated is reported as damaged', async () => {
    const workbook = await buildWorkbook(() => {});
    expect(await readProblemCodes(workbook.subarray(0, 2000))).toEqual([[0, 'damaged_file']]);
  });
});
