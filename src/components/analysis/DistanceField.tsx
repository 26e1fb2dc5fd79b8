import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DistanceUnit} from '../../model/analysis/form';
import {MAX_BUFFER_DISTANCE_METERS} from '../../model/limits';
import {FieldFrame, NumberField, Row, SegmentedTabs} from '../controls';
import {useAnalysisForm} from './useAnalysisForm';

const UNITS: DistanceUnit[] = ['m', 'km'];

interface DistanceFieldProps {
  isInvalid: boolean;
  /** How the distance is measured. */
  hint?: string;
}

export function DistanceField({isInvalid, hint}: DistanceFieldProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  const error = isInvalid
    ? t('problems.distance', {maxKilometers: MAX_BUFFER_DISTANCE_METERS / 1000})
    : null;
  return (
    <Row style={styles.row}>
      <NumberField
        label={t('distance')}
        value={form.distance}
        onChange={distance => updateForm({distance})}
        error={error}
        hint={hint}
        style={styles.distance}
      />
      <View style={styles.units}>
        <FieldFrame label={t('units')}>
          <SegmentedTabs
            label={t('units')}
            options={UNITS.map(value => ({value, label: t(`unitNames.${value}`)}))}
            value={form.unit}
            onChange={unit => updateForm({unit})}
          />
        </FieldFrame>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  distance: {flex: 1},
  units: {width: 112},
});
