import { defineConfig } from 'vitest/config';

// Each test installs from the registry, and may have to compile SQLite.
export default defineConfig({
  test: { include: ['packaging-tests/*.test.js'], testTimeout: 20 * 60_000 },
});
