/** Preloaded into a server process, where it makes every file deletion hang. */
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

fs.rm = () => new Promise(() => {});
syncBuiltinESMExports();
