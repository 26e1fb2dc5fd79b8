import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon} from '../controls';

export function AppMark({size = 40}: {size?: number}) {
  return (
    <View style={[styles.mark, {width: size, height: size, borderRadius: size / 4}]}>
      <Icon icon={DraftingCompass} size={size * 0.58} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.primary},
});
