/** Prepares the database, then runs the API, Celery and Metro. Arguments go to dev.prepare. */
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';

const { API_HOST = '127.0.0.1', API_PORT = '8000', METRO_PORT = '8081' } = process.env;
const PYTHON = 'node scripts/python.mjs';

const preparation = spawnSync(
  process.execPath,
  ['scripts/python.mjs', '-m', 'dev.prepare', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
if (preparation.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON} -m gunicorn --worker-class gevent --bind ${API_HOST}:${API_PORT} --keep-alive 30 --graceful-timeout 1 --reload dev.wsgi:app`,
    },
    {
      name: 'celery',
      command: `${PYTHON} -m celery --quiet --app dev.wsgi:celery worker --beat --concurrency 2`,
    },
    {
      name: 'metro',
      // Metro caps --max-workers at the core count. Its default on two cores is one worker.
      command: `node node_modules/react-native/cli.js start --config dev/metro.config.js --port ${METRO_PORT} --max-workers 4 --no-interactive`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

console.log(
  `\nPreview: http://localhost:${METRO_PORT}/preview\nAPI:     http://${API_HOST}:${API_PORT}\n`,
);
result.catch(() => process.exit(1));
