import { createInterface } from 'node:readline';

/** The first line of standard input. On a terminal, prompts for it and does not echo it. */
export async function readPassword(): Promise<string> {
  const isTerminal = process.stdin.isTTY;
  // In terminal mode readline echoes to `output` itself, and there is none.
  const lines = createInterface({ input: process.stdin, terminal: isTerminal });
  if (isTerminal) {
    process.stderr.write('Password: ');
    lines.once('close', () => process.stderr.write('\n'));
  }
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value ?? '';
}
