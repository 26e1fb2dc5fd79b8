import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface SegmentedTabsProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconComponent}[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedTabs<const Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'activeText' : 'textSecondary';
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.tab,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    borderRadius: theme.radii.md,
  },
  label: {flexShrink: 1},
  selected: {backgroundColor: theme.colors.activeFill},
  pressed: {backgroundColor: theme.colors.pressed},
});
