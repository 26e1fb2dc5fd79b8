import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {formatNumber, formatPercent} from '../../../i18n/format';
import type {LegendEntry} from '../../../model/legend/legend';
import {theme} from '../../../theme';
import {Text} from '../../controls';
import {SwatchView} from '../SwatchView';

const SWATCH_SIZE = 16;
const MIN_SHOWN_FRACTION = 0.01;

interface LegendRowsProps {
  entries: LegendEntry[];
  /** Feature counts, in the order of `entries`. */
  counts?: number[];
  /** Makes each row a button that changes the entry's color. */
  onPressEntry?(index: number): void;
}

function formatShare(fraction: number): string {
  return fraction > 0 && fraction < MIN_SHOWN_FRACTION
    ? `<${formatPercent(MIN_SHOWN_FRACTION)}`
    : formatPercent(fraction);
}

export function LegendRows({entries, counts, onPressEntry}: LegendRowsProps) {
  const {t} = useTranslation('cartography');
  const totalCount = counts?.reduce((total, count) => total + count, 0) || 1;
  const swatchWidth = Math.max(SWATCH_SIZE, ...entries.map(entry => entry.swatchSize ?? 0));
  return (
    <View role="list">
      {entries.map(({swatch, label, swatchSize = 0}, index) => {
        const count = counts?.[index];
        const cells = (
          <>
            <SwatchView
              swatch={swatch}
              width={swatchWidth}
              height={Math.max(SWATCH_SIZE, swatchSize)}
            />
            <Text
              variant={onPressEntry ? 'cell' : 'secondary'}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
            {count !== undefined && (
              <Text variant={onPressEntry ? 'secondary' : 'caption'} color="textSecondary">
                {formatNumber(count)} · {formatShare(count / totalCount)}
              </Text>
            )}
          </>
        );
        return onPressEntry ? (
          <Pressable
            key={index}
            role="button"
            aria-label={t('legend.changeColor', {label})}
            onPress={() => onPressEntry(index)}
            style={({pressed}) => [styles.row, styles.button, pressed && styles.pressed]}
          >
            {cells}
          </Pressable>
        ) : (
          <View key={index} accessible role="listitem" style={styles.row}>
            {cells}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 3},
  button: {minHeight: theme.sizes.touchTarget, paddingHorizontal: 14},
  pressed: {backgroundColor: theme.colors.pressed},
  label: {flexGrow: 1, flexShrink: 1},
});
