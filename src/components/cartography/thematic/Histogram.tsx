import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatBounds, legendTexts} from '../../../i18n/legendTexts';
import type {NumericSummary} from '../../../model/protocol/thematic';
import {getClassIndex, type RangesTheme} from '../../../model/thematicLayer';
import {Row, Text} from '../../controls';

const CHART_HEIGHT = 44;
/** A bin with any value stays visible. */
const MIN_BAR_HEIGHT = 2;

/** Each bar has the color of the class that holds the middle of its bin. */
export function Histogram({summary, theme}: {summary: NumericSummary; theme: RangesTheme}) {
  const {t} = useTranslation('cartography');
  const {min, max, counts} = summary.histogram;
  const maxCount = Math.max(...counts);
  const [range] = legendTexts.formatRanges([summary.min, summary.max]);
  const [minLabel, maxLabel] = formatBounds([min, max]);
  return (
    <View accessible role="img" aria-label={t('thematic.histogram', {range})} style={styles.frame}>
      <View style={styles.chart}>
        {counts.map((count, index) => {
          const middle = min + ((max - min) * (index + 0.5)) / counts.length;
          const height = count && Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * count) / maxCount);
          const backgroundColor = theme.colors[getClassIndex(theme.breaks, middle)];
          return <View key={index} style={[styles.bar, {height, backgroundColor}]} />;
        })}
      </View>
      <Row style={styles.axis}>
        <Text variant="tiny" color="textTertiary">
          {summary.min < min ? `≤ ${minLabel}` : minLabel}
        </Text>
        <Text variant="tiny" color="textTertiary">
          {summary.max > max ? `≥ ${maxLabel}` : maxLabel}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 2, paddingHorizontal: 14, paddingTop: 12},
  chart: {height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2},
  axis: {justifyContent: 'space-between'},
});
