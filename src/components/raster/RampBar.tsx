import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {theme} from '../../theme';

interface RampBarProps {
  colors: string[];
  height: number;
}

/** A horizontal gradient that takes the width of its parent. */
export function RampBar({colors, height}: RampBarProps) {
  const gradientId = `ramp${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        width="100%"
        height={height}
        rx={Math.min(theme.radii.sm, height / 2)}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}
