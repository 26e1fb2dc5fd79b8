import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A tag or an icon at the end of the row; it is pressed with the row. */
  accessory?: ReactNode;
  /** Buttons after the row, which are pressed on their own. */
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'menuitem';
  checked?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

function ListRowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  chevron,
  destructive,
}: ListRowProps) {
  return (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'error' : 'textSecondary'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={destructive ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="cell"
          color="textSecondary"
          align="right"
          numberOfLines={3}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {accessory}
      {chevron && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    value,
    trailing,
    selected,
    disabled,
    role = 'button',
    checked,
    onPress,
    onLongPress,
  } = props;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={title}
          aria-checked={checked}
          aria-valuetext={value}
          accessibilityHint={subtitle}
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({pressed}) => [
            styles.content,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          <ListRowContent {...props} />
        </Pressable>
      ) : (
        <View style={[styles.content, styles.dense]}>
          <ListRowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  dense: {minHeight: theme.sizes.touchTarget},
  texts: {flex: 1, gap: 1},
  value: {maxWidth: '58%'},
  trailing: {flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs},
  selected: {backgroundColor: theme.colors.activeFill},
  pressed: {backgroundColor: theme.colors.pressed},
  disabled: {opacity: theme.disabledOpacity},
});
