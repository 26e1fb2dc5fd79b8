import {PNG} from 'pngjs';
import type {Point} from './Touchscreen';

/** Red, green and blue, from 0 to 255. */
export type Rgb = [number, number, number];

function parseHexColor(color: string): Rgb {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16)) as Rgb;
}

/** The pixels of a part of the screen. Points are screen coordinates, as for touches. */
export class ScreenImage {
  private readonly image: PNG;

  constructor(png: Buffer, private readonly origin: Point) {
    this.image = PNG.sync.read(png);
  }

  getPixel({x, y}: Point): Rgb {
    const index = Math.floor(y - this.origin.y) * this.image.width + Math.floor(x - this.origin.x);
    const {data} = this.image;
    return [data[index * 4], data[index * 4 + 1], data[index * 4 + 2]];
  }

  /** Returns the pixels that satisfy `color`: a predicate, or `#rrggbb` within `tolerance`. */
  findPixels(color: string | ((pixel: Rgb) => boolean), tolerance = 12): Point[] {
    const isMatch = typeof color === 'string' ? createColorMatcher(color, tolerance) : color;
    const points: Point[] = [];
    for (let row = 0; row < this.image.height; row++) {
      for (let column = 0; column < this.image.width; column++) {
        const point = {x: this.origin.x + column, y: this.origin.y + row};
        if (isMatch(this.getPixel(point))) {
          points.push(point);
        }
      }
    }
    return points;
  }

  countPixels(color: string | ((pixel: Rgb) => boolean), tolerance?: number): number {
    return this.findPixels(color, tolerance).length;
  }
}

function createColorMatcher(color: string, tolerance: number): (pixel: Rgb) => boolean {
  const expected = parseHexColor(color);
  return pixel => pixel.every((value, channel) => Math.abs(value - expected[channel]) <= tolerance);
}
