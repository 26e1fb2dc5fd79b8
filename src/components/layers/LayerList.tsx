import {useCallback, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {useToast} from '../controls';
import {LayerMenu} from './LayerMenu';
import {LayerRow} from './LayerRow';
import {LayerSheet, type LayerSheetName} from './LayerSheet';
import {ReorderableRow, type RowDrag} from './ReorderableRow';

const ROW_HEIGHT = 64;

/** The workspace's layers, topmost first, with their menus. */
export function LayerList() {
  const {t} = useTranslation('shell');
  const toast = useToast();
  const layers = useStore(workspaceStore, state => state.layers);
  const moveLayer = useStore(workspaceStore, state => state.moveLayer);
  const rowHeight = Math.round(
    ROW_HEIGHT * Math.max(1, Math.min(useWindowDimensions().fontScale, theme.maxFontScale)),
  );
  const drag = useSharedValue<RowDrag>(null);
  const [overlay, setOverlay] = useState<{layerId: string; name: 'menu' | LayerSheetName} | null>(
    null,
  );
  const overlayLayer = layers.find(({id}) => id === overlay?.layerId);
  const closeOverlay = () => setOverlay(null);
  const showMenu = useCallback((layerId: string) => setOverlay({layerId, name: 'menu'}), []);

  const layerOrder = layers.map(({id}) => id).join();
  useLayoutEffect(() => drag.set(null), [drag, layerOrder]);

  async function dropLayer(layerId: string, fromIndex: number, toIndex: number) {
    if (toIndex === fromIndex) {
      drag.set(null);
      return;
    }
    await moveLayer(layerId, toIndex).catch(error => {
      drag.set(null);
      toast.showError(error);
    });
  }

  return (
    <View role="list" style={styles.list}>
      {layers.map((layer, index) => (
        <ReorderableRow
          key={layer.id}
          index={index}
          rowCount={layers.length}
          height={rowHeight}
          drag={drag}
          handleLabel={t('layers.reorder', {name: layer.name})}
          onMove={toIndex => dropLayer(layer.id, index, toIndex)}
        >
          <LayerRow layer={layer} onShowMenu={showMenu} />
        </ReorderableRow>
      ))}
      {overlayLayer && overlay?.name === 'menu' && (
        <LayerMenu
          layer={overlayLayer}
          onOpenSheet={name => setOverlay({layerId: overlayLayer.id, name})}
          onClose={closeOverlay}
        />
      )}
      {overlayLayer?.kind === 'vector' && overlay && overlay.name !== 'menu' && (
        <LayerSheet name={overlay.name} layer={overlayLayer} onClose={closeOverlay} />
      )}
    </View>
  );
}

// The last row's divider goes under the border of the enclosing card.
const styles = StyleSheet.create({list: {marginBottom: -1}});
