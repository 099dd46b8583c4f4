import path from 'node:path';

export interface Command {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
}

/** The settings that keep one running copy of the server apart from another. */
export interface Stack {
  databaseUrl: URL;
  apiHost: string;
  apiPort: number;
  simulatorPort: number;
  /** The host name in the links that the server sends by mail. */
  publicHost: string;
}

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function getDatabaseUrl(): URL {
  return new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/luxward');
}

/** Returns the server's DEV_STATE_DIRECTORY, relative to the project root. */
export function getStateDirectory(stack: Stack): string {
  return path.join('.local', stack.databaseUrl.pathname);
}

/** Returns the server's EMAIL_FILE_PATH, relative to the project root. */
export function getMailDirectory(stack: Stack): string {
  return path.join(getStateDirectory(stack), 'mail');
}

function buildServerCommand(stack: Stack, name: string, command: string): Command {
  return {
    name,
    command: `.venv/bin/${command}`,
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: stack.databaseUrl.href,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      PUBLIC_URL: `http://${stack.publicHost}:${stack.apiPort}`,
      PYTHONUNBUFFERED: '1',
    },
  };
}

export function buildManageCommand(stack: Stack, name: string, args: string): Command {
  return buildServerCommand(stack, name, `python manage.py ${args}`);
}

export function buildApiCommand(stack: Stack): Command {
  const options = `--host ${stack.apiHost} --port ${stack.apiPort} --log-level warning`;
  return buildServerCommand(stack, 'api', `uvicorn config.asgi:application ${options}`);
}

export function buildCeleryCommands(stack: Stack): Command[] {
  return Object.entries({
    worker: '--pool threads --without-mingle',
    beat: `--schedule ../${getStateDirectory(stack)}/beat`,
  }).map(([name, options]) =>
    buildServerCommand(stack, name, `celery --app config --quiet ${name} ${options}`),
  );
}

export function buildSimulatorCommand(stack: Stack): Command {
  const options = `--server-url http://127.0.0.1:${stack.apiPort} --port ${stack.simulatorPort}`;
  return buildManageCommand(stack, 'simulator', `run_simulator ${options}`);
}

/** Copies canvaskit.wasm, Skia's browser runtime, from node_modules into `outputDirectory`. */
export function buildCanvasKitCommand(outputDirectory: string): Command {
  return { name: 'canvaskit', command: `setup-skia-web ${outputDirectory} > /dev/null` };
}

export function buildExpoCommand(name: string, args: string, env?: Command['env']): Command {
  return {
    name,
    command: `expo ${args}`,
    // Together these keep Expo CLI off the internet: no version check, telemetry or download.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '0',
      ...env,
    },
  };
}
