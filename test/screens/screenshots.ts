import sharp from 'sharp';
import { test } from '@/test/browser/support/fixtures';
import { ENTRY_GROUPS } from '@/test/screens/catalogue/groups';
import { applyVariant, VARIANTS } from '@/test/screens/support/variants';
import { testEntries } from '@/test/screens/support/visit-entries';

const README_ENTRY_PATTERN = /^(jobs|survey|map|review)$/;

const entryPattern = new RegExp(process.env.SCREENS ?? '');
const variantPattern = new RegExp(process.env.VARIANTS ?? '');
const variants = Object.entries(VARIANTS).filter(([name]) => variantPattern.test(name));

function filterGroups(...patterns: RegExp[]) {
  return ENTRY_GROUPS.map((group) => ({
    ...group,
    entries: group.entries.filter(({ name }) => patterns.every((pattern) => pattern.test(name))),
  })).filter(({ entries }) => entries.length > 0);
}

// First, because later entries mark the sample org's notifications as read.
test.describe('readme', () => {
  test.use({ deviceScaleFactor: 1.5 });
  for (const group of filterGroups(entryPattern, README_ENTRY_PATTERN)) {
    testEntries(group, async (page, { name }) => {
      await sharp(await page.screenshot())
        .png({ palette: true, dither: 0 })
        .toFile(`docs/screenshots/${name}.png`);
    });
  }
});

for (const group of filterGroups(entryPattern)) {
  testEntries(group, async (page, { name }) => {
    for (const [variantName, variant] of variants) {
      await applyVariant(page, variant);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    }
  });
}
