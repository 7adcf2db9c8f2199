import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

export const addressOf = (port) => `http://127.0.0.1:${port}/`;

/** Serves one of the package's build folders on loopback. Port 0 takes any that is free. */
export async function serveBuild(folder, port = 0) {
  const path = fileURLToPath(new URL(`../${folder}`, import.meta.url));
  // `dev` looks at the disk on each request and sends `no-cache`, so a new build shows at once.
  const server = createServer(sirv(path, { dev: true, etag: true, single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: addressOf(server.address().port), close: () => server.close() };
}
