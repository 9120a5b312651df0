import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// The rules must hold wherever the phone is: east, west, at a half-hour offset and in UTC.
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'UTC'];

const project = (name, include, options) => ({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: { name, include: [include], testTimeout: 180_000, hookTimeout: 180_000, ...options },
});

export default defineConfig({
  test: {
    projects: [
      ...ZONES.map((zone) => project(`rules ${zone}`, 'core/test/*.test.ts', { env: { TZ: zone } })),
      project('foods', 'core/test/foods/*.test.ts'),
      project('server', 'server/test/**/*.test.ts'),
      project('sync', 'mobile/__tests__/sync/*.vitest.ts'),
      ...(process.env.TEST_DATABASE_URL ? [project('postgres', 'server/test-postgres/**/*.test.ts')] : []),
    ],
  },
});
