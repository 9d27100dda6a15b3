import sharp from 'sharp';
import { ENTRY_GROUPS } from '@/test/screens/catalogue/groups';
import { applyVariant, VARIANTS } from '@/test/screens/support/variants';
import { testEntries } from '@/test/screens/support/visit-entries';

const README_ENTRY_NAMES = ['jobs', 'survey', 'map', 'review'];

const entryPattern = new RegExp(process.env.SCREENS ?? '');
const variantPattern = new RegExp(process.env.VARIANTS ?? '');
const variants = Object.entries(VARIANTS).filter(([name]) => variantPattern.test(name));

const groups = ENTRY_GROUPS.map((group) => ({
  ...group,
  entries: group.entries.filter(({ name }) => entryPattern.test(name)),
})).filter(({ entries }) => entries.length > 0);

for (const group of groups) {
  testEntries(group, async (page, { name }) => {
    for (const [variantName, variant] of variants) {
      await applyVariant(page, variant);
      const png = await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      if (variantName === 'phone' && README_ENTRY_NAMES.includes(name)) {
        await sharp(png).png({ palette: true }).toFile(`docs/screenshots/${name}.png`);
      }
    }
  });
}
