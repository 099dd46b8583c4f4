import { existsSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';
import { z } from 'zod';

import { SERVER_DIRECTORY } from './commands';

const SERVER_EXECUTABLES = ['celery', 'django-admin', 'uvicorn', 'watchfiles'];
const portSchema = z.coerce.number().int().min(1).max(65_535);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages(): void {
  const binDirectory = path.join(SERVER_DIRECTORY, '.venv/bin');
  if (!SERVER_EXECUTABLES.every((name) => existsSync(path.join(binDirectory, name)))) {
    exitWithError("The server's packages are missing: run `poetry -C server install`.");
  }
}

/** Returns the port set in `variableName`, or `defaultPort`. Exits if it is invalid or in use. */
export async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  const { data: port } = portSchema.safeParse(value);
  if (port === undefined) {
    exitWithError(`${variableName} must be a port from 1 to 65535, not "${value}".`);
  }
  if ((await getPort({ port })) !== port) {
    exitWithError(
      `Port ${port} is in use: stop its process, or set ${variableName} to a free port.`,
    );
  }
  return port;
}
