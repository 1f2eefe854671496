import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/data/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Without a default client, every call names the client that its service was given.
    { name: '@hey-api/sdk', client: false },
    // Forms validate with the server's own constraints.
    { name: 'zod', requests: false, responses: false },
  ],
});
