import svgpath from 'svgpath';
import {PATH_UNITS_PER_DP, type DisplayList, type PathItem} from '../../../model/displayList';
import type {SwatchPath} from '../../../model/legend/swatch';
import type {SignShape} from '../../../model/symbols';
import {REPORT_COLORS} from '../../../theme/reportStyles';

const SIGN_CODE = 'swatch';

function readColor(color: string | undefined): string | null {
  return color === undefined || color === 'none' ? null : color;
}

function convertToPathItem(path: SwatchPath): PathItem {
  const [fill, stroke] = [readColor(path.fill), readColor(path.stroke)];
  const dash = path.strokeDasharray?.split(' ').map(Number) ?? null;
  return {
    type: 'path',
    paths: [svgpath(path.d).scale(PATH_UNITS_PER_DP).round(1).toString()],
    fill: fill ? {color: fill, opacity: path.fillOpacity ?? 1} : null,
    pattern: null,
    strokes: stroke ? [{color: stroke, width: path.strokeWidth ?? 1, dash}] : [],
  };
}

/** Returns the factor by which `transform` changes lengths. */
function getTransformScale(transform: string): number {
  let scale = 1;
  svgpath('M0 0l1 0')
    .transform(transform)
    .iterate(([, x = 0, y = 0]) => {
      scale = Math.hypot(x, y);
    });
  return scale;
}

function convertToSignShape(path: SwatchPath, transform: string): SignShape {
  return {
    path: svgpath(path.d).transform(transform).round(3).toString(),
    fill: readColor(path.fill),
    fillRule: path.fillRule,
    stroke: readColor(path.stroke),
    strokeWidth: (path.strokeWidth ?? 1) * getTransformScale(transform),
  };
}

/** Paths with a transform are shapes of signs, and stay so: only a sign has a fill rule. */
export function convertSwatch(paths: SwatchPath[]): DisplayList {
  const signs: DisplayList['signs'] = {};
  const items = paths.map((path, index): DisplayList['items'][number] => {
    if (!path.transform) {
      return convertToPathItem(path);
    }
    const code = `${SIGN_CODE}/${index}`;
    const shapes = [convertToSignShape(path, path.transform)];
    signs[code] = {width: 1, height: 1, anchor: [0, 0], shapes};
    const colors = {color: REPORT_COLORS.ink, outlineColor: null};
    return {type: 'markers', code, size: 1, ...colors, placements: [0, 0, 0]};
  });
  return {items, signs};
}
