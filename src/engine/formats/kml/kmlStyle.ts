import {createSolidStroke} from '../../../model/defaultStyle';
import type {FeatureStyle} from '../../../model/style';

/** The properties under which togeojson reports presentation rather than data. */
export const PRESENTATION_PATTERN =
  /^(?:(?:stroke|fill|icon|label)(?:-(?:color|opacity|width|scale|heading|offset|offset-units))|stroke|fill|icon|styleUrl|visibility|open|coordinateProperties|@geometry-type)$/;

const COLOR_PATTERN = /^#[\da-f]{6}$/i;
const SYMBOL_SIZE = 10;
const WHITE = '#ffffff';

function readColor(value: unknown): string | null {
  return typeof value === 'string' && COLOR_PATTERN.test(value) ? value.toLowerCase() : null;
}

function readNumber(value: unknown, fallback: number): number {
  return typeof value === 'number' && value >= 0 ? value : fallback;
}

/** Maps line, polygon and icon colors. Icon pictures live on the network and are not fetched. */
export function createKmlStyle(properties: Record<string, unknown>): FeatureStyle {
  const style: FeatureStyle = {};
  const strokeColor = readColor(properties.stroke);
  const fillColor = readColor(properties.fill);
  const iconColor = readColor(properties['icon-color']);
  const fillOpacity = readNumber(properties['fill-opacity'], 1);
  if (strokeColor) {
    style.line = createSolidStroke(strokeColor, readNumber(properties['stroke-width'], 1));
    style.outline = properties['stroke-opacity'] === 0 ? {...style.line, width: 0} : style.line;
  }
  if (fillColor || fillOpacity === 0) {
    style.fill = {color: fillColor, opacity: fillOpacity, pattern: null, patternColor: WHITE};
  }
  // White is "no tint" for an icon.
  if (iconColor && iconColor !== WHITE) {
    const size = SYMBOL_SIZE * readNumber(properties['icon-scale'], 1);
    style.symbol = {code: null, size, color: iconColor, outlineColor: WHITE, rotation: 0};
  }
  return style;
}
