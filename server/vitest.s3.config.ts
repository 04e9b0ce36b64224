import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: { ...baseConfig.test, include: ['test/s3/*.test.ts'], exclude: [] },
});
