import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {formatPercent} from '../../i18n';
import type {Layer} from '../../model/layer';
import {isOnlineLayer} from '../../model/onlineLayer';
import {isRasterLayer} from '../../model/rasterLayer';
import {useStore} from '../../stores/context/useStore';
import {layerImportStore} from '../../stores/workspace/layerImportStore';
import {theme} from '../../theme';
import {LayerSwatch} from '../cartography/LayerSwatch';
import {IconButton, ProgressBar, Row, Tag, Text, useIsNarrow} from '../controls';
import {OnlineLayerTag} from '../online/OnlineLayerStatus';
import {describeLayer} from './describeLayer';
import {useLayerActions} from './useLayerActions';

function LayerTag({layer}: {layer: Layer}) {
  const {t} = useTranslation('shell');
  if (layer.state === 'error') {
    return <Tag tone="error" label={t('layers.error')} />;
  }
  if (isOnlineLayer(layer)) {
    return <OnlineLayerTag layer={layer} />;
  }
  if (isRasterLayer(layer) && !layer.geoTransform) {
    return <Tag tone="warning" label={t('layers.notPlaced')} />;
  }
  return layer.kind === 'vector' && layer.filter ? (
    <Tag tone="accent" label={t('layers.filtered')} />
  ) : null;
}

function LayerProgress({layerId}: {layerId: string}) {
  const {t} = useTranslation('shell');
  const fraction = useStore(layerImportStore, state => state.progressByLayerId[layerId] || null);
  const label = t('layers.opening');
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textTertiary">
        {fraction === null ? label : `${label} ${formatPercent(fraction)}`}
      </Text>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

function LayerRowContent({layer, onShowMenu}: {layer: Layer; onShowMenu(layerId: string): void}) {
  const {t} = useTranslation(['shell', 'common']);
  const {updateLayer} = useLayerActions(layer);
  const isNarrow = useIsNarrow();
  const {name, visible} = layer;
  const showMenu = () => onShowMenu(layer.id);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={name}
        accessibilityHint={describeLayer(layer)}
        onPress={showMenu}
        onLongPress={showMenu}
        style={({pressed}) => [styles.body, pressed && styles.faded]}
      >
        <View style={[styles.swatch, !visible && styles.faded]}>
          <LayerSwatch layer={layer} />
        </View>
        <View style={styles.texts}>
          <Row gap="sm">
            <Text
              variant="label"
              color={visible ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
            {!isNarrow && <LayerTag layer={layer} />}
          </Row>
          {layer.state === 'loading' ? (
            <LayerProgress layerId={layer.id} />
          ) : (
            <Row gap="xs">
              {isNarrow && <LayerTag layer={layer} />}
              <Text variant="caption" color="textTertiary" numberOfLines={2} style={styles.texts}>
                {describeLayer(layer)}
              </Text>
            </Row>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={visible ? Eye : EyeOff}
        label={t(visible ? 'layers.hide' : 'layers.show', {name})}
        variant="plain"
        color={visible ? 'text' : 'textTertiary'}
        onPress={() => updateLayer({visible: !visible})}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('common:actionsFor', {name})}
        variant="plain"
        color="textTertiary"
        onPress={showMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

export const LayerRow = memo(LayerRowContent);

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  body: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10},
  faded: {opacity: theme.disabledOpacity},
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.raised,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.md,
    borderWidth: 1,
  },
  texts: {flex: 1},
  name: {flexShrink: 1},
  progress: {gap: theme.spacing.xs},
  menuButton: {marginLeft: -6},
});
