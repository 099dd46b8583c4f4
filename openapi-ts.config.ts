import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  // A running Metro loses track of a directory that is deleted and created again.
  output: { path: './src/api/generated', clean: false },
  plugins: [
    '@hey-api/client-axios',
    '@hey-api/typescript',
    '@hey-api/sdk',
    '@tanstack/react-query',
  ],
});
