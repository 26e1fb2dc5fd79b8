import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Button, type ButtonProps} from './Button';
import {IconTile, type IconComponent} from './Icon';
import {Text} from './Text';
import {useKeyboardVisible} from './useKeyboardVisible';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({icon, title, message, action, children}: EmptyStateProps) {
  const isKeyboardVisible = useKeyboardVisible();
  return (
    <View style={styles.container}>
      {!isKeyboardVisible && <IconTile icon={icon} size={56} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="cell" color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.lg,
    padding: theme.spacing.lg,
  },
  texts: {maxWidth: 320, gap: 6},
  message: {fontVariant: []},
});
