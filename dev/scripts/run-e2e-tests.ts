// `npm run test:e2e`: Playwright against a temporary stack. Arguments go to `playwright test`.
import path from 'node:path';

import getPort from 'get-port';

import {
  buildApiCommand,
  buildCanvasKitCommand,
  buildCeleryCommands,
  buildExpoCommand,
  buildManageCommand,
  buildSimulatorCommand,
  type Command,
  getDatabaseUrl,
  getMailDirectory,
  getStateDirectory,
  type Stack,
} from './commands';
import { requireServerPackages } from './prerequisites';
import { runServices, runTasks } from './processes';

const HOST = '127.0.0.1';

async function allocateStack(): Promise<Stack> {
  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname += `_e2e_${process.pid}`;
  return {
    databaseUrl,
    apiHost: HOST,
    publicHost: HOST,
    apiPort: await getPort(),
    simulatorPort: await getPort(),
  };
}

function buildFileServerCommand(directory: string, port: number): Command {
  return {
    name: 'preview',
    command: `server/.venv/bin/python -m http.server --bind ${HOST} --directory ${directory} ${port}`,
  };
}

function buildPlaywrightCommand(stack: Stack, previewPort: number): Command {
  const ports = [stack.apiPort, stack.simulatorPort, previewPort];
  const resources = ports.map((port) => `tcp:${HOST}:${port}`).join(' ');
  return {
    name: 'e2e',
    // concurrently replaces {@} with additionalArguments, quoted.
    command: `wait-on --timeout 120s ${resources} && playwright test {@}`,
    env: {
      E2E_API_URL: `http://${HOST}:${stack.apiPort}`,
      E2E_MAIL_DIRECTORY: getMailDirectory(stack),
      E2E_PREVIEW_URL: `http://${HOST}:${previewPort}`,
      E2E_SIMULATOR_URL: `http://${HOST}:${stack.simulatorPort}`,
    },
  };
}

async function runTestsOnStack(stack: Stack): Promise<boolean> {
  const exportDirectory = path.join(getStateDirectory(stack), 'preview');
  const exportOptions = `--platform web --no-minify --output-dir "$PWD/${exportDirectory}"`;
  // `expo export` empties exportDirectory, so the copy runs after it.
  const isExported =
    (await runTasks([buildExpoCommand('export', `export ${exportOptions} dev`)])) &&
    (await runTasks([buildCanvasKitCommand(exportDirectory)]));
  if (!isExported) return false;

  const previewPort = await getPort();
  return runServices(
    [
      buildApiCommand(stack),
      ...buildCeleryCommands(stack),
      buildSimulatorCommand(stack),
      buildFileServerCommand(exportDirectory, previewPort),
      buildPlaywrightCommand(stack, previewPort),
    ],
    {
      additionalArguments: process.argv.slice(2),
      hide: 'preview',
      successCondition: 'command-e2e',
    },
  );
}

async function runE2eTests(): Promise<boolean> {
  requireServerPackages();
  const stack = await allocateStack();
  try {
    const isPrepared = await runTasks([
      buildManageCommand(stack, 'database', 'prepare_database --no-seed'),
    ]);
    return isPrepared && (await runTestsOnStack(stack));
  } finally {
    await runTasks([buildManageCommand(stack, 'database', 'drop_database')]);
  }
}

void runE2eTests().then((isSuccessful) => process.exit(isSuccessful ? 0 : 1));
