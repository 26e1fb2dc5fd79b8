import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon, Text, type IconComponent} from '../controls';

export interface TileAction {
  icon: IconComponent;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** The most used actions of a menu, three to a row. */
export function ActionTiles({actions}: {actions: TileAction[]}) {
  return (
    <View style={styles.grid}>
      {actions.map(({icon, label, disabled, onPress}) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}
          style={({pressed}) => [
            styles.tile,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          <Icon icon={icon} color="activeText" />
          <Text variant="smallLabel" align="center" numberOfLines={2}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm},
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    backgroundColor: theme.colors.raised,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  pressed: {backgroundColor: theme.colors.pressed},
  disabled: {opacity: theme.disabledOpacity},
});
