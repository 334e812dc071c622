import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts'],
    setupFiles: ['../test/phone/as-hermes.js'],
    testTimeout: 60_000,
  },
});
