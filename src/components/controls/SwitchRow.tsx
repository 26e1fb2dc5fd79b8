import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {theme} from '../../theme';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 18;
const DURATION_MS = theme.durations.fastMs;

export interface ToggleRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

function SwitchTrack({value}: {value: boolean}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: DURATION_MS})}],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A row of a `ListGroup` that is a switch as a whole. */
export function SwitchRow({value, onChange, ...row}: ToggleRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      checked={value}
      accessory={<SwitchTrack value={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 44,
    padding: 3,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
  trackOn: {backgroundColor: theme.colors.primary},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.onPrimary,
  },
});
