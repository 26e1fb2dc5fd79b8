import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {theme} from '../../theme';
import {FieldFrame, fieldBoxStyles, type FieldFrameProps} from './FieldFrame';
import {Icon} from './Icon';
import {Text} from './Text';

export interface PickerFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder?: string;
  leading?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

/** A field that shows a value and opens a picker of the caller's. */
export function PickerField({
  valueText,
  placeholder,
  leading,
  disabled,
  onPress,
  ...frame
}: PickerFieldProps) {
  const {t} = useTranslation();
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={frame.label}
        aria-valuetext={valueText ?? undefined}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({pressed}) => [
          fieldBoxStyles.box,
          Boolean(frame.error) && fieldBoxStyles.invalid,
          pressed && fieldBoxStyles.pressed,
          disabled && fieldBoxStyles.disabled,
        ]}
      >
        {leading}
        <Text
          color={valueText === null ? 'textTertiary' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder ?? t('choose')}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textTertiary" />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({value: {flex: 1, paddingVertical: theme.spacing.xs}});
