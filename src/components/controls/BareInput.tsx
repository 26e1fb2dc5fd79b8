import {useEffect, useState, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {theme} from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
}

/** A themed text input without a box. */
export function BareInput({value, onChangeText, style, ...props}: BareInputProps) {
  // Inside an overlay, `value` arrives one commit after the keystroke. Rendering the stale value
  // in between would make the native input move its caret.
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => setTypedText(null), [typedText]);

  return (
    <TextInput
      value={typedText ?? value}
      onChangeText={text => {
        setTypedText(text);
        onChangeText(text);
      }}
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={theme.maxFontScale}
      placeholderTextColor={theme.colors.textTertiary}
      selectionColor={theme.colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: theme.colors.text,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
