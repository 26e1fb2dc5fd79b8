import {execFileSync} from 'node:child_process';

const PIXELS_PER_MM = 10;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function runTool(name: string, toolArguments: string[]): Buffer {
  return execFileSync(name, toolArguments, {maxBuffer: MAX_OUTPUT_BYTES});
}

export function readPageInfo(pdfPath: string) {
  const info = runTool('pdfinfo', [pdfPath]).toString();
  const [, width, height] = /Page size:\s+([\d.]+) x ([\d.]+)/.exec(info) ?? [];
  return {
    pageCount: Number(/Pages:\s+(\d+)/.exec(info)?.[1]),
    widthPoints: Number(width),
    heightPoints: Number(height),
  };
}

export function extractText(pdfPath: string): string {
  return runTool('pdftotext', [pdfPath, '-']).toString();
}

/** Returns the lower of the two resolutions of each image, in dots per inch. */
export function listImageResolutions(pdfPath: string): number[] {
  const rows = runTool('pdfimages', ['-list', pdfPath]).toString().trim().split('\n').slice(2);
  return rows.map(row => Math.min(...row.trim().split(/\s+/).slice(-4, -2).map(Number)));
}

/** Rasterizes the page and returns the size in millimeters of the box around its red pixels. */
export function measureRedArea(pdfPath: string): {width: number; height: number} {
  const image = runTool('pdftoppm', ['-r', String(PIXELS_PER_MM * 25.4), pdfPath]);
  const [header, columnCount] = /^P6\s(\d+)\s\d+\s255\s/.exec(image.toString('latin1', 0, 32))!;
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let offset = header.length; offset < image.length; offset += 3) {
    if (image[offset] > 240 && image[offset + 1] < 128) {
      const index = (offset - header.length) / 3;
      const [x, y] = [index % Number(columnCount), Math.floor(index / Number(columnCount))];
      [minX, minY] = [Math.min(minX, x), Math.min(minY, y)];
      [maxX, maxY] = [Math.max(maxX, x), Math.max(maxY, y)];
    }
  }
  return {width: (maxX - minX + 1) / PIXELS_PER_MM, height: (maxY - minY + 1) / PIXELS_PER_MM};
}
