import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,desktop}/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts', ...(process.env.SAMPLES_DIR ? [] : ['tests/samples/**'])],
    hookTimeout: 120_000,
    testTimeout: 120_000,
  },
});
