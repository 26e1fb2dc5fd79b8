import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {COLOR_RAMP_NAMES, type ColorRampName} from '../../model/raster/colorRamps';
import {getRampColors} from '../../model/raster/rasterStyle';
import {theme} from '../../theme';
import {RampBar} from './RampBar';

const RING_WIDTH = 2;
const RING_GAP = 3;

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
        <Pressable
          key={ramp}
          role="radio"
          aria-label={t(`ramps.${ramp}`)}
          aria-checked={ramp === value}
          onPress={() => onChange(ramp)}
          style={({pressed}) => [
            styles.option,
            pressed && styles.pressed,
            ramp === value && styles.selected,
          ]}
        >
          <RampBar
            colors={getRampColors({ramp, isRampReversed})}
            height={theme.sizes.touchTarget - 2 * (RING_WIDTH + RING_GAP)}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs},
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: theme.radii.sm + RING_WIDTH + RING_GAP,
    borderColor: theme.colors.transparent,
  },
  pressed: {borderColor: theme.colors.borderStrong},
  selected: {borderColor: theme.colors.accent},
});
