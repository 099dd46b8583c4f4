// `npm run dev`: the server, the simulated gateways and Metro.
import { lanNetwork } from 'lan-network';
import waitOn from 'wait-on';

import logins from '../logins.json';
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
  type Stack,
} from './commands';
import { requireFreePort, requireServerPackages } from './prerequisites';
import { runServices, runTasks } from './processes';

const PUBLIC_DIRECTORY = 'dev/preview-page';
const WATCHED_DIRECTORIES = ['config', 'luxward', 'packages/control'];

function addUvicornReload(api: Command): Command {
  const options = WATCHED_DIRECTORIES.map((directory) => `--reload-dir ${directory}`).join(' ');
  return { ...api, command: `${api.command} --reload ${options}` };
}

function addCeleryReload(celery: Command): Command {
  const watcher = '.venv/bin/watchfiles --filter python --verbosity warning';
  return { ...celery, command: `${watcher} '${celery.command}' ${WATCHED_DIRECTORIES.join(' ')}` };
}

/** Returns the address at which a phone on the same network reaches this machine. */
async function getLanHost(): Promise<string> {
  return process.env.LAN_HOST ?? (await lanNetwork({ noProbe: true, noDhcp: true })).address;
}

async function printSummaryWhenReady(stack: Stack, metroPort: number): Promise<void> {
  const ports = [stack.apiPort, stack.simulatorPort, metroPort];
  await waitOn({ resources: ports.map((port) => `tcp:127.0.0.1:${port}`) });

  const loginRows = logins.map(
    ({ role, email, password }) => `  ${role.padEnd(10)}${email.padEnd(20)}${password}`,
  );
  console.log(`
Luxward is running. Press Ctrl-C to stop it.

  Preview   http://localhost:${metroPort}/
  Phone     http://${stack.publicHost}:${metroPort} (enter it in a development build)
  API       http://${stack.publicHost}:${stack.apiPort}
  Mail      ${getMailDirectory(stack)}/ (written as text files, not sent)

${loginRows.join('\n')}
`);
}

async function startDevelopment(): Promise<boolean> {
  requireServerPackages();
  const stack: Stack = {
    databaseUrl: getDatabaseUrl(),
    apiHost: '0.0.0.0',
    apiPort: await requireFreePort('API_PORT', 8000),
    simulatorPort: await requireFreePort('SIMULATOR_PORT', 8100),
    publicHost: await getLanHost(),
  };
  const metroPort = await requireFreePort('METRO_PORT', 8081);

  const resetOption = process.argv.includes('--reset') ? '--reset' : '';
  const isPrepared = await runTasks([
    buildManageCommand(stack, 'database', `prepare_database ${resetOption}`),
    buildCanvasKitCommand(PUBLIC_DIRECTORY),
  ]);
  if (!isPrepared) return false;

  void printSummaryWhenReady(stack, metroPort);
  return runServices([
    addUvicornReload(buildApiCommand(stack)),
    ...buildCeleryCommands(stack).map(addCeleryReload),
    buildSimulatorCommand(stack),
    buildExpoCommand('metro', `start --dev-client --port ${metroPort}`, {
      EXPO_PUBLIC_API_URL: `http://${stack.publicHost}:${stack.apiPort}`,
      EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
      REACT_NATIVE_PACKAGER_HOSTNAME: stack.publicHost,
    }),
  ]);
}

void startDevelopment().then((isSuccessful) => process.exit(isSuccessful ? 0 : 1));
