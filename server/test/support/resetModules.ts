import { vi } from 'vitest';

// Test files share a worker, so that libraries load once. The project's own modules load again for
// each file, which gives it a new server and database.
vi.resetModules();
