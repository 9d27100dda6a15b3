import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { generateZip } from '@/server/exports/formats/zip';

it('fails an archive when one of its entries fails', async () => {
  async function* generateContent() {
    yield 'first batch';
    throw new Error('The second batch failed.');
  }
  const archive = generateZip([{ path: 'sites.csv', generateContent }]);
  await expect(buffer(archive)).rejects.toThrow('The second batch failed.');
});
