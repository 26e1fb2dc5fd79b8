import type {ViewStyle} from 'react-native';
import type {Box} from '../../model/reports/report';

/** Returns the style that puts a view at `box`, in dp of its parent. */
export function getBoxStyle({x, y, width, height}: Box): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
