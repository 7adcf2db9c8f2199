import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

export const addressOf = (port) => `http://127.0.0.1:${port}/`;

/** Serves one of the package's build folders on loopback. Port 0 takes any that is free. */
export async function serveBuild(folder, port = 0) {
  const path = fileURLToPath(new URL(`../${folder}`, import.meta.url));
  if (!existsSync(join(path, 'index.html'))) {
    throw Object.assign(new Error(`There is no build in ${path}`), { code: 'NO_BUILD' });
  }
  // `dev` looks at the disk on each request and sends `no-cache`, so a new build shows at once.
  const sendFile = sirv(path, { dev: true, etag: true, single: true });
  const server = createServer((request, response) => {
    // sirv throws on a range such as `bytes=10-5`, which would end the process. The app asks for no
    // ranges, and HTTP allows a server to answer one with the whole file.
    delete request.headers.range;
    sendFile(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: addressOf(server.address().port), close: () => server.close() };
}
