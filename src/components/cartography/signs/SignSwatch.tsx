import {createDefaultStyle} from '../../../model/defaultStyle';
import {applySign} from '../../../model/styleRules';
import type {Sign} from '../../../model/symbols';
import {SwatchView} from '../SwatchView';

const GEOMETRY_KINDS = {point: 'point', line: 'line', area: 'polygon'} as const;
/** Colors the basic signs, which have no style of their own. */
const NEUTRAL_STYLE = createDefaultStyle(9);
/** Of the swatch's height. */
const POINT_SIZE_FRACTION = 0.68;

interface SignSwatchProps {
  sign: Sign;
  width: number;
  height: number;
}

/** Point signs are enlarged to the swatch; lines and areas are true to size. */
export function SignSwatch({sign, width, height}: SignSwatchProps) {
  const signStyle = applySign(NEUTRAL_STYLE, sign);
  const style = {...signStyle, symbol: {...signStyle.symbol, size: height * POINT_SIZE_FRACTION}};
  return (
    <SwatchView
      swatch={{type: 'style', geometryKind: GEOMETRY_KINDS[sign.kind], style}}
      width={width}
      height={height}
    />
  );
}
