import type {DisplayItem} from '../../../model/displayList';
import type {Style} from '../../../model/style';
import {
  getGraduatedSize,
  MAX_REFERENCE_SIZE_RATIO,
  THEME_OUTLINE_COLOR,
} from '../../../model/thematicLayer';
import type {SymbolsTheme} from '../../../model/thematicLayer';
import {FeatureView} from '../FeatureView';
import type {FeatureSet} from '../FeatureView';
import {runPainter} from '../paintFeatures';
import type {PaintTarget} from '../Painter';
import {toNumber} from './themeData';
import type {ThemeData} from './themeData';

/** Sizes are rounded to half a dp, so that markers share styles. */
const SIZE_STEPS_PER_DP = 2;

export function paintGraduatedSymbols(
  target: PaintTarget,
  features: FeatureSet,
  theme: SymbolsTheme,
  {baseStyle, columns: [values]}: ThemeData,
): DisplayItem[] {
  const reach = theme.size * MAX_REFERENCE_SIZE_RATIO;
  const view = new FeatureView(features, target.viewport, reach);
  // The key is the size, negated for a negative value.
  const indexesBySize = new Map<number, number[]>();
  for (const index of view.indexes) {
    const value = toNumber(values[index]);
    if (value) {
      const size = getGraduatedSize(value, theme.referenceValue, theme.size);
      const key = (Math.sign(value) * Math.round(size * SIZE_STEPS_PER_DP)) / SIZE_STEPS_PER_DP;
      const indexes = indexesBySize.get(key) ?? [];
      indexes.push(index);
      indexesBySize.set(key, indexes);
    }
  }
  // Small markers go on top, where large ones cannot hide them.
  const groups = [...indexesBySize].sort(([first], [second]) => Math.abs(second) - Math.abs(first));
  return runPainter(target, view.indexes.length, reach, painter => {
    for (const [signedSize, indexes] of groups) {
      const style: Style = {
        ...baseStyle,
        symbol: {
          code: theme.code,
          size: Math.abs(signedSize),
          color: signedSize < 0 ? theme.negativeColor : theme.color,
          outlineColor: THEME_OUTLINE_COLOR,
          rotation: 0,
        },
      };
      for (const index of indexes) {
        painter.addPoint(...view.projectPoint(...view.getAnchor(index)), style);
      }
    }
  });
}
