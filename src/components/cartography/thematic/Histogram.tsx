import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {legendTexts} from '../../../i18n/legendTexts';
import type {NumericSummary} from '../../../model/protocol/thematic';
import {getClassIndex, type RangesTheme} from '../../../model/thematicLayer';

const CHART_HEIGHT = 56;
/** A bin with any value stays visible. */
const MIN_BAR_HEIGHT = 2;

/** Each bar has the color of the class that holds the middle of its bin. */
export function Histogram({summary, theme}: {summary: NumericSummary; theme: RangesTheme}) {
  const {t} = useTranslation('cartography');
  const {min, max, histogram} = summary;
  const maxCount = Math.max(...histogram);
  const [range] = legendTexts.formatRanges([min, max]);
  return (
    <View accessible role="img" aria-label={t('thematic.histogram', {range})} style={styles.chart}>
      {histogram.map((count, index) => {
        const middle = min + ((max - min) * (index + 0.5)) / histogram.length;
        const height = count && Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * count) / maxCount);
        const backgroundColor = theme.colors[getClassIndex(theme.breaks, middle)];
        return <View key={index} style={[styles.bar, {height, backgroundColor}]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    margin: 14,
    marginBottom: 2,
  },
  bar: {flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2},
});
