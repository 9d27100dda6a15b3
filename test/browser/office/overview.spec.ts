import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { seedJob } from '@/test/browser/support/jobs';
import { seedApprovedSurvey, seedSubmittedSurvey } from '@/test/browser/support/office';
import { getButton, getText } from '@/test/browser/support/phone';
import { buildViolationItem } from '@/test/support/push-items';

test('each figure of the overview opens its list', async ({ org, openPhone }) => {
  await seedJob(org, { dueDate: '2020-01-01' }, { name: 'Blake mast' });
  await seedJob(
    org,
    { dueDate: '2999-01-01', assigneeId: org.installer.id },
    { name: 'Colfax mast' },
  );
  await seedSubmittedSurvey(org, { site: { name: 'Downing mast' } });
  const { siteId } = await seedApprovedSurvey(org, { site: { name: 'Evans mast' } });
  await org.surveyor.seedItems([buildViolationItem(siteId, { severity: 'medium' })]);
  const page = await openPhone(org.coordinator);
  await getButton(page, 'Office').click();

  const expectedLists: [string | RegExp, string[]][] = [
    ['To review: 1', ['Downing mast']],
    ['Overdue: 1', ['Blake mast']],
    ['Assigned: 2', ['Blake mast', 'Colfax mast']],
    [/^Week of .*: 1$/, ['Evans mast']],
    ['Test installer: 1', ['Colfax mast']],
    ['Medium: 1', ['Evans mast']],
  ];
  for (const [figure, siteNames] of expectedLists) {
    await getButton(page, figure).click();
    await expect(getText(page, / mast$/)).toHaveText(siteNames);
    await getButton(page, 'Back').click();
  }
});
