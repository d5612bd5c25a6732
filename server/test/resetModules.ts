import { vi } from 'vitest';

// Vitest runs this before each test file. Packages stay loaded in the worker, but src/ and test/
// are evaluated again, so no file inherits another's server, database or module state.
vi.resetModules();
