import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, type KeyboardTypeOptions} from 'react-native';
import {formatEditableNumber} from '../../i18n';
import {parseDecimal} from '../../model/attributes/parseDecimal';
import {TextField, type TextFieldProps} from './TextField';

/** The iOS number pads have no minus key. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps
  extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives null while the text is empty or not a number. */
  onChange(value: number | null): void;
  /** Offers a minus key. */
  signed?: boolean;
}

/** Accepts a decimal point or a decimal comma. */
export function NumberField({value, onChange, signed, error, ...field}: NumberFieldProps) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [lastValue, setLastValue] = useState(value);
  // The typed text stays until `value` is changed by something other than typing.
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (draft !== null && parseDecimal(draft) !== value) {
      setDraft(null);
    }
  }
  const text = draft ?? (value === null ? '' : formatEditableNumber(value));
  const isMalformed = !['', '-'].includes(text.trim()) && parseDecimal(text) === null;

  return (
    <TextField
      keyboardType={signed ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
      {...field}
      value={text}
      error={isMalformed ? t('numberRequired') : error}
      onChangeText={typedText => {
        setDraft(typedText);
        onChange(parseDecimal(typedText));
      }}
      onBlur={event => {
        if (!isMalformed) {
          setDraft(null);
        }
        field.onBlur?.(event);
      }}
    />
  );
}
