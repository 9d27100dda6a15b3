import { SaxesParser } from 'saxes';
import { createSizeLimitError } from '@/server/http/api-error';
import { ImportFileError } from '@/server/imports/import-file-error';
import {
  MAX_DEPTH,
  MAX_ROW_BYTES,
  MAX_ROW_NODE_COUNT,
  assertCountLimit,
} from '@/server/imports/limits';

export type XmlElement = {
  /** Without a namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: XmlElement[];
  text: string;
};

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

export function listDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) =>
    child.name === name ? child : listDescendants(child, name),
  );
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    try {
      yield decoder.decode(chunk, { stream: true });
    } catch {
      throw new ImportFileError('not_utf8');
    }
  }
}

/** Streams the elements called `elementName`, holding only the current ones in memory. */
export async function* readXmlElements(
  chunks: AsyncIterable<Buffer>,
  elementName: string,
  format: 'XLSX' | 'KML',
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser<{ xmlns: false }>();
  const openElements: XmlElement[] = [];
  const completeElements: XmlElement[] = [];
  let depth = 0;
  let descendantCount = 0;
  let bufferedLength = 0;

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) {
      element.text += text;
    }
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parent = openElements.at(-1);
    depth += 1;
    descendantCount = parent ? descendantCount + 1 : 0;
    assertCountLimit(depth, MAX_DEPTH, 'levels of XML');
    assertCountLimit(descendantCount, MAX_ROW_NODE_COUNT, 'XML elements in one row');
    if (parent || name === elementName) {
      const element = { name, attributes, children: [], text: '' };
      parent?.children.push(element);
      openElements.push(element);
    }
  });
  parser.on('closetag', () => {
    depth -= 1;
    const element = openElements.pop();
    if (openElements.length === 0) {
      bufferedLength = 0;
      if (element) {
        completeElements.push(element);
      }
    }
  });
  parser.on('error', () => {
    throw new ImportFileError('damaged_file', { format });
  });

  for await (const text of decodeUtf8(chunks)) {
    bufferedLength += text.length;
    if (bufferedLength > MAX_ROW_BYTES) {
      throw createSizeLimitError('One row or placemark', MAX_ROW_BYTES);
    }
    parser.write(text);
    yield* completeElements.splice(0);
  }
  parser.close();
}

/** V8 keeps a whole chunk of the file alive while a substring of it is. A copy frees it. */
export function copyText(element: XmlElement | undefined): string {
  return element ? Buffer.from(element.text).toString() : '';
}
