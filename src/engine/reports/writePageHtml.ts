import {MAP_FONT_FILE_NAMES} from '../../model/mapFonts';
import type {PageDrawing} from '../../model/protocol/reports';
import {PAGE_DP_PER_MM, type FrameDrawing} from '../../model/reports/pageDrawing';
import {encodeBase64} from '../io/encodeBase64';
import {Definitions, escapeMarkup, writeElement} from './markup';
import {writeDisplayList} from './writeDisplayList';

/** A drawing as tall as the paper spills onto a second page once the paper's size is rounded. */
const BOTTOM_TRIM_DP = PAGE_DP_PER_MM;
/** The phone prints with JavaScript and the network on; the page needs neither. */
const CONTENT_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
/** The size is relative to the paper, as web views differ in the length of a CSS pixel. */
const PAGE_STYLE =
  '@page{margin:0}body{margin:0}svg{display:block;width:100%}' +
  'text{white-space:pre;font-kerning:none;font-variant-ligatures:none;text-rendering:geometricPrecision}';

/** Takes a value of `MAP_FONT_FILE_NAMES` and returns the TrueType file. */
export type ReadFont = (fileName: string) => Uint8Array;

function writeFontFaces(frames: FrameDrawing[], readFont: ReadFont): string {
  const fileNames = frames
    .flatMap(frame => frame.parts)
    .flatMap(part => part.displayList.items)
    .flatMap(item => (item.type === 'text' ? [MAP_FONT_FILE_NAMES[item.style.font]] : []));
  return [...new Set(fileNames)]
    .map(
      name =>
        `@font-face{font-family:${name};src:url(data:font/ttf;base64,${encodeBase64(
          readFont(name),
        )})}`,
    )
    .join('');
}

function writeFrame(definitions: Definitions, frame: FrameDrawing): string {
  return frame.parts
    .map(({box: {x, y, width, height}, displayList, opacity}) =>
      writeElement(
        'g',
        {
          transform: `translate(${frame.box.x + x} ${frame.box.y + y})`,
          'clip-path': definitions.addClip(writeElement('rect', {width, height})),
          opacity,
        },
        writeDisplayList(definitions, displayList, {width, height}),
      ),
    )
    .join('');
}

export function writePageHtml({title, size, frames}: PageDrawing, readFont: ReadFont): string {
  const definitions = new Definitions();
  const content = frames.map(frame => writeFrame(definitions, frame)).join('');
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">`,
    writeElement('title', {}, escapeMarkup(title)),
    writeElement('style', {}, writeFontFaces(frames, readFont) + PAGE_STYLE),
    '</head><body>',
    writeElement(
      'svg',
      {
        viewBox: `0 0 ${size.width} ${size.height - BOTTOM_TRIM_DP}`,
        'stroke-linejoin': 'round',
        'stroke-linecap': 'round',
      },
      definitions.write() + content,
    ),
    '</body></html>',
  ].join('');
}
