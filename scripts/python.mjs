/** Runs the server's Python in server/: `node scripts/python.mjs -m pytest`. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const serverDirectory = fileURLToPath(new URL('../server/', import.meta.url));
const pythonPath = `${serverDirectory}.venv/bin/python`;

if (!existsSync(`${serverDirectory}.venv/bin/flask`)) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}

const python = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => python.kill(signal));
}
python.on('exit', exitCode => process.exit(exitCode ?? 1));
