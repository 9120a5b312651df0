import { defineConfig } from 'vitest/config';

// The rules must hold wherever the phone is: east, west, at a half-hour offset and in UTC.
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'UTC'];

export default defineConfig({
  test: {
    projects: [
      ...ZONES.map((zone) => ({
        test: { name: `rules ${zone}`, include: ['core/test/*.test.ts'], env: { TZ: zone } },
      })),
      { test: { name: 'foods', include: ['core/test/foods/*.test.ts'] } },
      { test: { name: 'server', include: ['server/test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 } },
    ],
  },
});
