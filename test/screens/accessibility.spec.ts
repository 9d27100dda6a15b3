import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ENTRY_GROUPS } from '@/test/screens/catalogue/groups';
import { applyVariant, VARIANTS } from '@/test/screens/support/variants';
import { testEntries } from '@/test/screens/support/visit-entries';

// The default mode opens a second page for each run, which only cross-origin frames need.
const createAxe = (page: Page) => new AxeBuilder({ page }).setLegacyMode();

async function listSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const group of ENTRY_GROUPS) {
  testEntries(group, async (page, { name }) => {
    expect.soft(await listSeriousViolations(createAxe(page)), `${name}, light`).toEqual([]);
    await applyVariant(page, VARIANTS.dark);
    // The dark theme changes nothing but colours.
    const contrastAxe = createAxe(page).withRules('color-contrast');
    expect.soft(await listSeriousViolations(contrastAxe), `${name}, dark`).toEqual([]);
  });
}
