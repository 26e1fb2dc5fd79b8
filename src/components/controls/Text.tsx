import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {theme, type ColorName, type TextVariant} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[theme.typography[variant], {color: theme.colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
