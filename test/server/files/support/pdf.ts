import { extractText } from 'unpdf';

/** The text of each page, with every run of white space as one space. */
export async function readPdfPages(bytes: Buffer) {
  const { text: pages } = await extractText(new Uint8Array(bytes));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export function listImageSizes(bytes: Buffer) {
  const matches = bytes.toString('latin1').matchAll(/\/Width (\d+)\s+\/Height (\d+)/g);
  return [...matches].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
}
