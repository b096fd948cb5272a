import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

export function requireProgram(name: string, remedy: string): void {
  if (!which.sync(name, { nothrow: true }))
    throw new Error(`\`${name}\` is not on PATH: ${remedy}.`);
}

export async function requireFreePort(port: number, purpose: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use, and ${purpose} needs it: stop the program that has it.`,
    );
  }
  await once(server.close(), 'close');
}
