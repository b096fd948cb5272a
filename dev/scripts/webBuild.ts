import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { runExpo } from './expo';
import { DEV_DIRECTORY } from './paths';

const WEB_BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the dev entry for the browser, which drives the end-to-end tests and screenshots. */
export function exportWebBuild(): void {
  runExpo(DEV_DIRECTORY, ['export', '--platform=web', `--output-dir=${WEB_BUILD_DIRECTORY}`]);
}

export interface WebServer {
  origin: string;
  close: () => void;
}

/** Serves the exported build on a free loopback port. */
export async function serveWebBuild(): Promise<WebServer> {
  const config = {
    public: WEB_BUILD_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => void serveHandler(request, response, config));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
