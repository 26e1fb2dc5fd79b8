import {getHaloStrokeWidth, PATH_UNITS_PER_DP} from '../../model/displayList';
import type {DisplayList, ImageItem, PathItem, TextItem} from '../../model/displayList';
import {MAP_FONT_FILE_NAMES} from '../../model/mapFonts';
import type {Size} from '../../model/viewport';
import {escapeMarkup, writeElement, type Definitions} from './markup';
import {writeMarkers, writePattern} from './writeSigns';

function writePaths(
  definitions: Definitions,
  {paths, fill, pattern, strokes}: PathItem,
  signs: DisplayList['signs'],
  size: Size,
): string {
  const href = definitions.add(
    'g',
    {transform: `scale(${1 / PATH_UNITS_PER_DP})`},
    paths.map(d => writeElement('path', {d})).join(''),
  );
  const tile = pattern && signs?.[pattern.code];
  return [
    fill ? writeElement('use', {href, fill: fill.color, 'fill-opacity': fill.opacity}) : '',
    tile ? writePattern(definitions, paths, pattern, tile, size) : '',
    ...strokes.map(({color, width, dash}) =>
      writeElement('use', {
        href,
        fill: 'none',
        stroke: color,
        'stroke-width': width * PATH_UNITS_PER_DP,
        'stroke-dasharray': dash && dash.map(length => length * PATH_UNITS_PER_DP).join(' '),
        'stroke-linecap': dash && 'butt',
      }),
    ),
  ].join('');
}

function writeText({style, runs}: TextItem): string {
  const lines = runs
    .map(({text, x, y, angle}) =>
      writeElement(
        'text',
        {x, y, transform: angle === 0 ? null : `rotate(${angle} ${x} ${y})`},
        escapeMarkup(text),
      ),
    )
    .join('');
  const halo = {
    fill: 'none',
    stroke: style.haloColor,
    'stroke-width': getHaloStrokeWidth(style.size),
  };
  return writeElement(
    'g',
    {'font-family': `${MAP_FONT_FILE_NAMES[style.font]}, sans-serif`, 'font-size': style.size},
    (style.haloColor ? writeElement('g', halo, lines) : '') +
      writeElement('g', {fill: style.color}, lines),
  );
}

function writeImage({mimeType, base64, x, y, width, height, sampling}: ImageItem): string {
  return writeElement('image', {
    x,
    y,
    width,
    height,
    preserveAspectRatio: 'none',
    style: sampling === 'nearest' ? 'image-rendering:pixelated' : null,
    href: `data:${mimeType};base64,${base64}`,
  });
}

/** Returns SVG that looks as `paintDisplayList` paints, given round joins and caps to inherit. */
export function writeDisplayList(
  definitions: Definitions,
  {items, signs}: DisplayList,
  size: Size,
): string {
  return items
    .map(item => {
      switch (item.type) {
        case 'path':
          return writePaths(definitions, item, signs, size);
        case 'markers':
          return writeMarkers(definitions, item, signs?.[item.code]);
        case 'text':
          return writeText(item);
        case 'image':
          return writeImage(item);
      }
    })
    .join('');
}
