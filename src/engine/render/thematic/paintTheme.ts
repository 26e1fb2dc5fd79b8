import type {DisplayItem} from '../../../model/displayList';
import type {AttributeValue} from '../../../model/feature';
import type {Style} from '../../../model/style';
import {createClassStyle, getClassIndex} from '../../../model/thematicLayer';
import type {IndividualTheme, RangesTheme, Theme} from '../../../model/thematicLayer';
import type {FeatureSet} from '../FeatureView';
import {paintFeatures} from '../paintFeatures';
import type {PaintTarget} from '../Painter';
import type {Styling} from '../paintFeatures';
import {paintBars, paintPies} from './paintCharts';
import {paintDots} from './paintDots';
import {paintGraduatedSymbols} from './paintGraduatedSymbols';
import {toNumber} from './themeData';
import type {ThemeData} from './themeData';

export function paintTheme(
  target: PaintTarget,
  features: FeatureSet,
  theme: Theme,
  data: ThemeData,
): DisplayItem[] {
  switch (theme.type) {
    case 'ranges':
      return paintFeatures(target, features, createRangeStyling(theme, data));
    case 'individual':
      return paintFeatures(target, features, createCategoryStyling(theme, data));
    case 'bars':
      return paintBars(target, features, theme, data);
    case 'pies':
      return paintPies(target, features, theme, data);
    case 'symbols':
      return paintGraduatedSymbols(target, features, theme, data);
    case 'dotDensity':
      return paintDots(target, features, theme, data);
  }
}

function createRangeStyling({breaks, colors}: RangesTheme, data: ThemeData): Styling {
  const styles = colors.map(color => createClassStyle(data.baseStyle, color));
  const [values] = data.columns;
  return {
    styles,
    getStyle(index) {
      const value = toNumber(values[index]);
      return Number.isNaN(value) ? null : styles[getClassIndex(breaks, value)];
    },
  };
}

function createCategoryStyling(
  {categories, otherColor}: IndividualTheme,
  data: ThemeData,
): Styling {
  const stylesByValue = new Map<AttributeValue, Style>(
    categories.map(({value, color}) => [value, createClassStyle(data.baseStyle, color)]),
  );
  const otherStyle = otherColor ? createClassStyle(data.baseStyle, otherColor) : null;
  const [values] = data.columns;
  return {
    styles: [...stylesByValue.values(), ...(otherStyle ? [otherStyle] : [])],
    getStyle: index => stylesByValue.get(values[index]) ?? otherStyle,
  };
}
