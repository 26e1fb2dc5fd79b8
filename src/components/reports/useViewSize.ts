import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../../model/viewport';

/** Returns the size of the view that gets `onLayout`; it is zero until the first layout. */
export function useViewSize(): {size: Size; onLayout(event: LayoutChangeEvent): void} {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  return {
    size,
    onLayout: ({nativeEvent: {layout}}) => setSize({width: layout.width, height: layout.height}),
  };
}
