import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

// Apart from the browser tests, because it kills the functions that they would be using.
export default defineConfig(browserTests, { testDir: '.', workers: 1, timeout: 20 * 60_000 });
