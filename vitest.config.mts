import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Core and functions have configurations of their own, and Jest renders the screens.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { include: ['{src,scripts,demo,bench}/**/*.test.ts'], testTimeout: 60_000 },
});
