import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {BareInput, type BareInputProps} from './BareInput';
import {FieldFrame, fieldBoxStyles, type FieldFrameProps} from './FieldFrame';
import {Text} from './Text';

export interface TextFieldProps extends FieldFrameProps, Omit<BareInputProps, 'style'> {
  /** Uses the code font. */
  mono?: boolean;
  /** A unit, shown after the text. */
  suffix?: string;
  /** A plain icon button at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  style,
  mono,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      error={error}
      hint={hint}
      focused={focused}
      style={style}
    >
      <View
        style={[
          fieldBoxStyles.box,
          focused && fieldBoxStyles.focused,
          Boolean(error) && fieldBoxStyles.invalid,
          input.editable === false && fieldBoxStyles.disabled,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        <BareInput
          aria-label={label}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[mono && styles.mono, input.multiline && styles.multiline]}
          {...input}
        />
        {suffix ? <Text color="textTertiary">{suffix}</Text> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withTrailing: {paddingRight: 1},
  mono: {
    fontFamily: theme.fonts.mono,
    fontVariant: theme.typography.mono.fontVariant,
    fontSize: theme.typography.cell.fontSize,
  },
  multiline: {minHeight: 96, paddingVertical: theme.spacing.md, textAlignVertical: 'top'},
});
