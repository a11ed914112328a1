import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: 'src/lib/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Each call names its client, so a request cannot go out under another user's token.
    { name: '@hey-api/sdk', client: false },
    { name: 'zod', requests: false, responses: false },
  ],
});
