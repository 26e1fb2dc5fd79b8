import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getRampColors} from '../../model/raster/rasterStyle';
import type {RasterClass, RasterLayer, RasterStyle} from '../../model/rasterLayer';
import {theme} from '../../theme';
import {Column, Row, Text} from '../controls';
import {formatCellValue} from './formatCellValue';
import {RampBar} from './RampBar';

const RAMP_HEIGHT = 12;
const LABEL_DIGITS = 4;

interface RasterLegendProps {
  layer: RasterLayer;
  /** Further classes are summed up in one line. */
  maxClassCount?: number;
}

function RampLegend({style}: {style: RasterStyle}) {
  const {t} = useTranslation('raster');
  const {min, max} = style.range;
  const labels = [min, (min + max) / 2, max].map(value => formatCellValue(value, LABEL_DIGITS));
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={t('legend.ramp', {min: labels[0], max: labels[2]})}
    >
      <RampBar colors={getRampColors(style)} height={RAMP_HEIGHT} />
      <Row style={styles.labels}>
        {labels.map((label, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function ClassLegend({classes, maxCount}: {classes: RasterClass[]; maxCount: number}) {
  const {t} = useTranslation('raster');
  return (
    <Column gap="sm">
      {classes.slice(0, maxCount).map(({value, color, label}) => (
        <Row key={value}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <Text variant="secondary" numberOfLines={1} style={styles.className}>
            {label ?? formatCellValue(value)}
          </Text>
        </Row>
      ))}
      {classes.length > maxCount && (
        <Text variant="caption" color="textTertiary">
          {t('legend.moreClasses', {count: classes.length - maxCount})}
        </Text>
      )}
    </Column>
  );
}

/** The ramp or classes of a layer, without a title or a background. */
export function RasterLegend({layer, maxClassCount = Infinity}: RasterLegendProps) {
  return layer.description.colorModel === 'scalar' ? (
    <RampLegend style={layer.style} />
  ) : (
    <ClassLegend classes={layer.description.classes} maxCount={maxClassCount} />
  );
}

const styles = StyleSheet.create({
  labels: {justifyContent: 'space-between'},
  swatch: {width: 14, height: 14, borderRadius: theme.radii.sm / 2},
  className: {flexShrink: 1},
});
