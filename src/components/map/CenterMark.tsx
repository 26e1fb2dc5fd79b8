import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {theme} from '../../theme';

const SIZE = 22;
const CROSS_PATH = 'M11 2v6M11 14v6M2 11h6M14 11h6';

/** Marks the point whose coordinates the status line shows. */
export function CenterMark() {
  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={CROSS_PATH}
          stroke={theme.colors.mapPlate}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path
          d={CROSS_PATH}
          stroke={theme.colors.mapText}
          strokeWidth={1.25}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
