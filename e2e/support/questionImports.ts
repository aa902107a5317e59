import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** A five-question paper whose key has no answer for question 2. */
export async function buildDemoPaper() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['scripts/python.mjs', '-m', 'dev.demo.question_imports'],
    { encoding: 'buffer' },
  );
  return { name: 'mock-8-physics.pdf', mimeType: 'application/pdf', buffer: stdout };
}
