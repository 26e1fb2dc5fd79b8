import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

export function Tag({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  const {fill, content} = TONES[tone];
  return (
    <View style={[styles.tag, {backgroundColor: theme.colors[fill]}]}>
      <Text variant="tiny" color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {paddingHorizontal: theme.spacing.sm, paddingVertical: 3, borderRadius: theme.radii.pill},
});
