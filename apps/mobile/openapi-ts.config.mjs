import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../api/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    { name: 'zod', requests: false },
  ],
});
