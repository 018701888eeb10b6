import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,desktop}/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    testTimeout: 120_000,
  },
});
