import sharp from 'sharp';

interface Asset {
  source: string;
  output: string;
  width: number;
  height: number;
}

// A source whose aspect ratio differs from the output's is cropped around its centre.
const ASSETS: Asset[] = [
  { source: 'illustrations/cat', output: 'illustrations/cat', width: 600, height: 600 },
  { source: 'illustrations/cat', output: 'illustrations/cat-wide', width: 1200, height: 900 },
  { source: 'illustrations/cat-gray', output: 'illustrations/cat-gray', width: 600, height: 600 },
  { source: 'illustrations/dog', output: 'illustrations/dog', width: 600, height: 600 },
  { source: 'illustrations/dog', output: 'illustrations/dog-wide', width: 1200, height: 900 },
];

async function renderAsset({ source, output, width, height }: Asset): Promise<void> {
  await sharp(`assets/source/${source}.svg`)
    .resize(width, height)
    .png({ palette: true })
    .toFile(`assets/${output}.png`);
}

void Promise.all(ASSETS.map(renderAsset));
