import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {NumberField} from '../../controls';

interface RangeFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  /** Gets only values within the range. */
  onChange(value: number): void;
}

/** A number that applies as it is typed. One outside the range stays in the field with an error. */
export function RangeField({value, min, max, onChange, ...field}: RangeFieldProps) {
  const {t} = useTranslation('reports');
  const [rejected, setRejected] = useState<{typed: number | null; value: number} | null>(null);
  const draft = rejected?.value === value ? rejected : null;

  function handleChange(typed: number | null): void {
    const isValid = typed !== null && typed >= min && typed <= max;
    setRejected(isValid ? null : {typed, value});
    if (isValid) {
      onChange(typed);
    }
  }

  return (
    <NumberField
      {...field}
      value={draft ? draft.typed : value}
      error={draft && t('rangeError', {min, max})}
      onChange={handleChange}
    />
  );
}
