import { readdirSync } from 'node:fs';
import path from 'node:path';

export function createRequireContext(...pathSegments: string[]) {
  const directory = path.resolve(...pathSegments);
  const keys = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx'))
    .map((filePath) => `./${filePath}`);
  return Object.assign((key: string) => jest.requireActual(path.join(directory, key)), {
    keys: () => keys,
  });
}
