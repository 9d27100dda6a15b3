import type { ImportResponse } from '@/domain/imports/protocol';

const ITEMS_PER_CHUNK = 500;

function* serializeItems(items: readonly object[]): Generator<string> {
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_CHUNK) {
    const texts = items.slice(offset, offset + ITEMS_PER_CHUNK).map((item) => JSON.stringify(item));
    yield (offset === 0 ? '' : ',') + texts.join(',');
  }
}

/** The JSON of an import's reply, in chunks, so that 100,000 sites are never one string. */
export function* serializeResponse({
  sites,
  problems,
  ...summary
}: ImportResponse): Generator<string> {
  yield `${JSON.stringify(summary).slice(0, -1)},"sites":[`;
  yield* serializeItems(sites);
  yield '],"problems":[';
  yield* serializeItems(problems);
  yield ']}';
}
