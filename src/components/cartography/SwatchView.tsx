import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {drawSwatch, type Swatch} from '../../model/legend/swatch';
import {theme} from '../../theme';
import {useSignGraphics} from './useSignCatalogs';

interface SwatchViewProps {
  swatch: Swatch;
  width: number;
  height?: number;
}

/** A swatch on the map's background, since its colors are chosen for that. */
export function SwatchView({swatch, width, height = width}: SwatchViewProps) {
  const paths = drawSwatch(swatch, {width, height}, useSignGraphics());
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={height}>
        {paths.map((path, index) => (
          <Path key={index} strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radii.sm / 2,
    backgroundColor: theme.colors.mapBackground,
  },
});
