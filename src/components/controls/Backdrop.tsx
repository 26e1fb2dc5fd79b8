import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {theme} from '../../theme';

export function Backdrop({progress, onPress}: {progress: SharedValue<number>; onPress(): void}) {
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} style={styles.backdrop} onPress={() => onPress()} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({backdrop: {flex: 1, backgroundColor: theme.colors.backdrop}});
