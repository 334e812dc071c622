import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Node's build of this decoder needs built-ins that the setup file takes away.
const PHONE_UTF16 = new URL('../node_modules/@exodus/bytes/utf16.native.js', import.meta.url);

export default defineConfig({
  resolve: { alias: { '@exodus/bytes/utf16.js': fileURLToPath(PHONE_UTF16) } },
  test: {
    include: ['src/**/*.test.ts'],
    setupFiles: ['../test/phone/as-hermes.js'],
    server: { deps: { inline: ['@exodus/bytes'] } },
    testTimeout: 60_000,
  },
});
