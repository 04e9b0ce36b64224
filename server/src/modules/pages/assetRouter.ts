import { createRequire } from 'node:module';
import path from 'node:path';

import express, { Router } from 'express';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../../../public');
const FONT_PACKAGES = ['@fontsource/inter', '@fontsource/montserrat'];

function getFontDirectory(packageName: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), 'files');
}

/** The style sheets, logo and fonts of the HTML pages, to be mounted at `/assets`. */
export function createAssetRouter(): Router {
  const fontHandlers = FONT_PACKAGES.map((packageName) =>
    express.static(getFontDirectory(packageName), { maxAge: '30d' }),
  );
  return Router().use(express.static(PUBLIC_DIRECTORY)).use('/fonts', fontHandlers);
}
