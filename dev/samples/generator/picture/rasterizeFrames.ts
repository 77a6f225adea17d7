import type {Page} from '@playwright/test';
import uniq from 'lodash/uniq';

/** Picture units across the shorter side: a square crop holds the whole figure. */
const SHORT_SIDE_UNITS = 2150;

export interface FrameSize {
  width: number;
  height: number;
}

function createSvgDocument(
  elements: string,
  {width, height}: FrameSize,
): string {
  const scale = Math.min(width, height) / SHORT_SIDE_UNITS;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="translate(${width / 2} ${height / 2}) scale(${scale})">${elements}</g></svg>`;
}

/** Draws each of `foregrounds` over `background` and returns one JPEG for each. */
export async function rasterizeFrames(
  page: Page,
  size: FrameSize,
  background: string,
  foregrounds: string[],
): Promise<Buffer[]> {
  const uniqueForegrounds = uniq(foregrounds);
  const dataUrls = await page.evaluate(
    async ({width, height, documents}) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      const context = canvas.getContext('2d', {willReadFrequently: true})!;
      const [backgroundUrl, ...foregroundUrls] = documents.map(
        svg => `data:image/svg+xml;base64,${btoa(svg)}`,
      );
      const image = Object.assign(new Image(), {src: backgroundUrl});
      await image.decode();
      context.drawImage(image, 0, 0);
      const backgroundPixels = context.getImageData(0, 0, width, height);

      const frames: string[] = [];
      for (const url of foregroundUrls) {
        image.src = url;
        await image.decode();
        context.putImageData(backgroundPixels, 0, 0);
        context.drawImage(image, 0, 0);
        frames.push(canvas.toDataURL('image/jpeg', 0.98));
      }
      return frames;
    },
    {
      ...size,
      documents: [background, ...uniqueForegrounds].map(elements =>
        createSvgDocument(elements, size),
      ),
    },
  );
  const images = dataUrls.map(url => Buffer.from(url.split(',')[1], 'base64'));
  return foregrounds.map(
    elements => images[uniqueForegrounds.indexOf(elements)],
  );
}
