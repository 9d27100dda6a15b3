import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpoCommand } from '@/scripts/expo-cli';

export type GeneratedProject = { readText(filePath: string): string };

/** What app.config.ts imports or refers to. */
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'constants',
  'plugins',
  'services/device',
];

/** Writes both native projects, as text only, to a temporary directory. */
export function generateProject(): GeneratedProject {
  const directory = createTemporaryDirectory();
  for (const input of CONFIG_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runExpoCommand(['expo', 'prebuild', '--no-install'], { cwd: directory });
  return { readText: (filePath) => readFileSync(path.join(directory, filePath), 'utf8') };
}
