import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: './src/api/generated',
  plugins: [
    '@hey-api/client-axios',
    '@hey-api/typescript',
    '@hey-api/sdk',
    '@tanstack/react-query',
  ],
});
