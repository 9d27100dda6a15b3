import { expect } from '@playwright/test';
import ExcelJS from 'exceljs';
import { unzipSync } from 'fflate';
import { test } from '@/test/browser/support/fixtures';
import { pickFromSheet } from '@/test/browser/support/jobs';
import {
  chooseImportFile,
  downloadFile,
  openOfficeTool,
  seedSubmittedSurvey,
} from '@/test/browser/support/office';
import { chooseOption, getButton, getText } from '@/test/browser/support/phone';
import { approveJob } from '@/test/browser/support/review';
import { buildUpdateItem } from '@/test/support/push-items';

/** A notes sheet, a title, empty rows, a row per sector, padding, and DMS among decimal degrees. */
async function buildUntidyWorkbook(siteCount: number) {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Read me').addRow(['Issued by RF planning']);
  const sheet = workbook.addWorksheet('Phase 2');
  sheet.addRows([
    ['Denver build plan'],
    [],
    ['Sector', 'Site ID ', 'SITE NAME', 'Long (deg)', 'Lat (deg)'],
  ]);
  for (let index = 0; index < siteCount; index += 1) {
    const code = String(index + 1).padStart(5, '0');
    const name = ` ${index < 20 ? 'Peña' : 'Colfax'} pole ${index + 1} `;
    const lat = index % 2 === 0 ? `39°45'09"N` : 39.7 + index / 4000;
    sheet.addRows([1, 2].map((sector) => [sector, code, name, -105.05 + index / 2000, lat]));
    if (index % 50 === 0) {
      sheet.addRow([]);
    }
  }
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

test("the office imports 400 sites, assigns 20 and downloads an approved job's package", async ({
  org,
  openPhone,
  server,
}) => {
  const pushToken = `ExponentPushToken[${org.installer.id}]`;
  await org.installer.seedItems([buildUpdateItem('user', org.installer.id, { pushToken })]);
  await seedSubmittedSurvey(org, { site: { code: 'DEN-7' } });
  const page = await openPhone(org.coordinator);

  await test.step('import', async () => {
    await openOfficeTool(page, 'Import');
    await chooseImportFile(page, 'plan.xlsx', await buildUntidyWorkbook(400));
    await getButton(page, 'Import 400 sites').click();
    await expect(getText(page, '400 sites imported')).toBeVisible();

    const sites = (await org.coordinator.pullAll()).changes.site;
    expect(sites).toHaveLength(401);
    expect(sites.find(({ code }) => code === '00001')).toMatchObject({
      name: 'Peña pole 1',
      plannedLat: 39.7525,
      plannedLng: -105.05,
    });
  });

  await test.step('assign', async () => {
    await getButton(page, 'Assign these sites').click();
    await page.getByRole('searchbox').fill('pena');
    await getButton(page, 'Select all (20)').click();
    await getButton(page, 'Continue').click();
    await chooseOption(page, 'Type', 'Wi-Fi install');
    await pickFromSheet(page, 'Assignee', 'Test installer');
    await getButton(page, 'Assign 20 jobs').click();

    await expect
      .poll(() => server.push.messages.filter(({ to }) => to === pushToken))
      .toMatchObject([{ data: { kind: 'assignment', count: 20 } }]);
  });

  await test.step('download', async () => {
    await getButton(page, 'Start reviewing').click();
    await approveJob(page);
    await getButton(page, 'Close-out package').click();

    const pdf = await downloadFile(page, 'PDF report');
    expect(pdf.name).toBe('DEN-7-CBRS-survey-closeout.pdf');
    expect(pdf.content.toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
    const zip = await downloadFile(page, 'ZIP package');
    const entryNames = Object.keys(unzipSync(zip.content));
    expect(entryNames.filter((name) => name.endsWith('.jpg'))).toHaveLength(2);
  });
});
