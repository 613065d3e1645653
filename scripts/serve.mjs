// Serves the release web build on this machine only: node scripts/serve.mjs [port]
import { createServer } from 'node:http';
import sirv from 'sirv';

const port = Number(process.argv[2] ?? 8080);

createServer(sirv('dist', { dev: true })).listen(port, '127.0.0.1', () =>
  console.log(`Serving dist/ at http://127.0.0.1:${port}`),
);
