import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import List from 'lucide-react-native/icons/list';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {legendTexts} from '../../i18n/legendTexts';
import {getLayer} from '../../model/layer';
import {listLegends} from '../../model/legend/legend';
import {legendStore} from '../../stores/cartography/legendStore';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Icon, Text, useKeyboardVisible} from '../controls';
import {LegendBlock} from './legend/LegendBlock';

/** Of the window's height. */
const MAX_HEIGHT_FRACTION = 0.3;

/** The legend over the workspace's map. Layers with classes come first. */
export function MapLegend() {
  const {t} = useTranslation('cartography');
  const {height} = useWindowDimensions();
  const layers = useStore(workspaceStore, state => state.layers);
  const isExpanded = useStore(legendStore, state => state.isExpanded);
  const setExpanded = useStore(legendStore, state => state.setExpanded);
  const legends = listLegends(layers, legendTexts).sort(
    (first, second) => Number(second.entries.length > 0) - Number(first.entries.length > 0),
  );
  const isKeyboardVisible = useKeyboardVisible();
  if (legends.length === 0 || isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.card, isExpanded && styles.expanded]}>
      <Pressable
        role="button"
        aria-label={t('legend.title')}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={({pressed}) => [styles.header, pressed && styles.pressed]}
      >
        <Icon icon={List} size={16} color="textSecondary" />
        <Text variant="smallLabel" style={styles.title}>
          {t('legend.title')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textTertiary" />
      </Pressable>
      {isExpanded && (
        <ScrollView
          style={{maxHeight: height * MAX_HEIGHT_FRACTION}}
          contentContainerStyle={styles.blocks}
        >
          {legends.map(legend => (
            <LegendBlock
              key={legend.layerId}
              legend={legend}
              layer={getLayer(layers, legend.layerId)}
              layers={layers}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
    boxShadow: theme.shadows.floating,
  },
  expanded: {minWidth: 150, maxWidth: 260},
  header: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
  },
  pressed: {backgroundColor: theme.colors.pressed},
  title: {flexGrow: 1},
  blocks: {gap: 6, paddingHorizontal: theme.spacing.md, paddingBottom: 10},
});
