import { spawn } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import packageJson from '../package.json' with { type: 'json' };

describe('npm start', () => {
  it('replaces its shell with the server, which then receives the signals that npm forwards', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'lapful-start-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await mkdir(path.join(directory, 'dist'));
    await writeFile(path.join(directory, '.env'), '');
    await writeFile(path.join(directory, 'dist/main.js'), 'console.log(`${process.pid}`)');

    const shell = spawn(packageJson.scripts.start, { cwd: directory, shell: true });

    expect(Number(await text(shell.stdout))).toBe(shell.pid);
  });
});
