import {Pressable, StyleSheet} from 'react-native';
import {theme, type ColorName} from '../../theme';
import {Text} from '../controls';

interface CodeRowProps {
  /** Shown above the code. */
  title?: string;
  code: string;
  codeColor?: ColorName;
  /** Shown under the code. */
  description?: string;
  onPress(): void;
}

/** A list row that shows a piece of code. */
export function CodeRow({title, code, codeColor = 'text', description, onPress}: CodeRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={title ?? code}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      {title ? <Text variant="label">{title}</Text> : null}
      <Text variant="mono" color={codeColor} numberOfLines={5}>
        {code}
      </Text>
      {description ? (
        <Text variant="caption" color="textTertiary">
          {description}
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: {backgroundColor: theme.colors.pressed},
});
