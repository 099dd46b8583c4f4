import { spawnSync } from 'node:child_process';

function loadMetroConfig(nodeEnv, apiUrl) {
  return spawnSync('node', ['--print', "require('./metro.config').cacheVersion"], {
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

it.each([undefined, 'http://api.example.com'])('fails a release build for the URL %p', (apiUrl) => {
  const { status, stderr } = loadMetroConfig('production', apiUrl);

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL');
});

it('keys the cache of a release build by its URL', () => {
  const { stdout } = loadMetroConfig('production', 'https://api.example.com');

  expect(stdout).toContain('https://api.example.com');
});

it('accepts an http URL in development', () => {
  expect(loadMetroConfig('development', 'http://localhost:8000').status).toBe(0);
});
