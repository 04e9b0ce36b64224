/** Renders the SVG sources to the PNG files of the app and the invite page. */
import path from 'node:path';

import sharp from 'sharp';

import { fixedColors } from '../src/design/themes';

interface Illustration {
  source: string;
  output: string;
  width: number;
  height: number;
}

interface LogoImage {
  output: string;
  logoSize: number;
  padding: number;
  color: string;
  background?: string;
}

const { brand: TEAL, highlight: MINT } = fixedColors;

const SPOT_SCENES = [
  'cat/box',
  'cat/full-moon',
  'cat/window-nap',
  'dog/campfire',
  'dog/lake-sunset',
  'dog/road-trip',
];

// A source whose aspect ratio differs from the output's is cropped around its centre.
const ILLUSTRATIONS: Illustration[] = [
  { source: 'assets/source/cat', output: 'assets/illustrations/cat', width: 600, height: 600 },
  {
    source: 'assets/source/cat',
    output: 'assets/illustrations/cat-wide',
    width: 1200,
    height: 900,
  },
  {
    source: 'assets/source/cat-gray',
    output: 'assets/illustrations/cat-gray',
    width: 600,
    height: 600,
  },
  { source: 'assets/source/dog', output: 'assets/illustrations/dog', width: 600, height: 600 },
  {
    source: 'assets/source/dog',
    output: 'assets/illustrations/dog-wide',
    width: 1200,
    height: 900,
  },
  { source: 'assets/source/cat', output: 'server/public/cat', width: 300, height: 300 },
  { source: 'assets/source/dog', output: 'server/public/dog', width: 300, height: 300 },
  ...SPOT_SCENES.map((scene) => ({
    source: `server/demo/${scene}`,
    output: `assets/illustrations/spot-${path.basename(scene)}`,
    width: 480,
    height: 480,
  })),
];

const LOGO_IMAGES: LogoImage[] = [
  // The App Store refuses an icon with an alpha channel.
  { output: 'icon', logoSize: 704, padding: 160, color: MINT, background: TEAL },
  // Android launchers may crop all but a central circle of 61% of the width.
  { output: 'adaptive-icon', logoSize: 480, padding: 272, color: MINT },
  { output: 'notification-icon', logoSize: 88, padding: 4, color: 'white' },
  { output: 'logo-mint', logoSize: 512, padding: 0, color: MINT },
  { output: 'logo-teal', logoSize: 512, padding: 0, color: TEAL },
];

async function renderIllustration({ source, output, width, height }: Illustration): Promise<void> {
  await sharp(`${source}.svg`).resize(width, height).png({ palette: true }).toFile(`${output}.png`);
}

async function renderLogo({
  output,
  logoSize,
  padding,
  color,
  background,
}: LogoImage): Promise<void> {
  await sharp('assets/source/logo.svg', { svg: { stylesheet: `svg { color: ${color} }` } })
    .resize(logoSize)
    .flatten(background !== undefined && { background })
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: background ?? 'transparent',
    })
    .toFile(`assets/${output}.png`);
}

void Promise.all([...ILLUSTRATIONS.map(renderIllustration), ...LOGO_IMAGES.map(renderLogo)]);
