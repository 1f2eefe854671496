import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: 'src/data/generated',
    // The client's server-sent events module, which the app never calls, is typed for the DOM.
    header: ({ defaultValue }) => [...defaultValue, '// @ts-nocheck'],
  },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Without a default client, every call names the client that its service was given.
    { name: '@hey-api/sdk', client: false },
    // Forms validate with the server's own constraints.
    { name: 'zod', requests: false, responses: false },
  ],
});
