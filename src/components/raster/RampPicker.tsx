import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {COLOR_RAMP_NAMES, type ColorRampName} from '../../model/raster/colorRamps';
import {getRampColors} from '../../model/raster/rasterStyle';
import {theme} from '../../theme';
import {RampBar} from './RampBar';

const RING_WIDTH = 2;
const RING_GAP = 3;

interface RampOptionProps {
  label: string;
  colors: string[];
  selected: boolean;
  onPress(): void;
  /** Gives the option its width. */
  style: StyleProp<ViewStyle>;
}

export function RampOption({label, colors, selected, onPress, style}: RampOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={({pressed}) => [
        styles.option,
        style,
        pressed && styles.pressed,
        selected && styles.selected,
      ]}
    >
      <RampBar colors={colors} height={theme.sizes.touchTarget - 2 * (RING_WIDTH + RING_GAP)} />
    </Pressable>
  );
}

interface RampPickerProps {
  value: ColorRampName;
  isRampReversed: boolean;
  onChange(ramp: ColorRampName): void;
}

export function RampPicker({value, isRampReversed, onChange}: RampPickerProps) {
  const {t} = useTranslation('raster');
  return (
    <View role="radiogroup" aria-label={t('display.ramp')} style={styles.grid}>
      {COLOR_RAMP_NAMES.map(ramp => (
        <RampOption
          key={ramp}
          label={t(`ramps.${ramp}`)}
          colors={getRampColors({ramp, isRampReversed})}
          selected={ramp === value}
          onPress={() => onChange(ramp)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs},
  cell: {flexGrow: 1, flexBasis: '30%'},
  option: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: theme.radii.sm + RING_WIDTH + RING_GAP,
    borderColor: theme.colors.transparent,
  },
  pressed: {borderColor: theme.colors.borderStrong},
  selected: {borderColor: theme.colors.accent},
});
