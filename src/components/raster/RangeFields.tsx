import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ValueRange} from '../../model/rasterLayer';
import {theme} from '../../theme';
import {Button, Column, NumberField, Row} from '../controls';

const DISPLAYED_DIGITS = 7;

interface RangeFieldsProps {
  range: ValueRange;
  defaultRange: ValueRange;
  /** Called only with a valid range. */
  onChange(range: ValueRange): void;
}

interface RangeInput {
  min: number | null;
  max: number | null;
}

/** Drops the digits that a 32-bit sample gains as a double. */
function toInput({min, max}: ValueRange): RangeInput {
  const roundValue = (value: number) =>
    Number.isInteger(value) ? value : Number(value.toPrecision(DISPLAYED_DIGITS));
  return {min: roundValue(min), max: roundValue(max)};
}

export function RangeFields({range, defaultRange, onChange}: RangeFieldsProps) {
  const {t} = useTranslation('raster');
  const {t: tCommon} = useTranslation();
  const [input, setInput] = useState(() => toInput(range));

  function changeInput(next: RangeInput): void {
    setInput(next);
    if (next.min !== null && next.max !== null && next.min < next.max) {
      onChange({min: next.min, max: next.max});
    }
  }

  function resetRange(): void {
    setInput(toInput(defaultRange));
    onChange(defaultRange);
  }

  const isDefault = JSON.stringify(input) === JSON.stringify(toInput(defaultRange));
  const isReversed =
    !isDefault && input.min !== null && input.max !== null && input.min >= input.max;
  const getEmptyError = (value: number | null) =>
    value === null ? tCommon('numberRequired') : undefined;
  return (
    <Column gap="sm">
      <Row style={styles.fields}>
        <NumberField
          signed
          label={t('display.min')}
          value={input.min}
          error={getEmptyError(input.min)}
          onChange={min => changeInput({...input, min})}
          style={styles.field}
        />
        <NumberField
          signed
          label={t('display.max')}
          value={input.max}
          error={isReversed ? t('display.invalidRange') : getEmptyError(input.max)}
          onChange={max => changeInput({...input, max})}
          style={styles.field}
        />
      </Row>
      {!isDefault && (
        <Button compact variant="secondary" label={t('display.resetRange')} onPress={resetRange} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start', gap: theme.spacing.md},
  field: {flex: 1},
});
