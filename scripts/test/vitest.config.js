import { defineConfig } from 'vitest/config';

// Installing compiles SQLite, and from git it builds the whole app as well.
export default defineConfig({ test: { include: ['scripts/test/*.test.ts'], testTimeout: 1_800_000 } });
