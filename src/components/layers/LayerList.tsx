import {useCallback, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useFontScale, useToast} from '../controls';
import {LayerMenu} from './LayerMenu';
import {LayerRow} from './LayerRow';
import {LayerSheet, type LayerSheetName} from './LayerSheet';
import {ReorderableRow} from './ReorderableRow';
import {useRenderedRange} from './useRenderedRange';
import {useRowDrag} from './useRowDrag';

const ROW_HEIGHT = 64;

/** The workspace's layers, topmost first, with their menus. It goes at the top of a `ListScrollView`. */
export function LayerList() {
  const {t} = useTranslation('shell');
  const toast = useToast();
  const layers = useStore(workspaceStore, state => state.layers);
  const moveLayer = useStore(workspaceStore, state => state.moveLayer);
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, useFontScale()));
  const drag = useRowDrag(layers.length, rowHeight);
  const {position, draggedIndex} = drag;
  const {start, end} = useRenderedRange(rowHeight);
  const isRendered = (index: number) => (index >= start && index < end) || index === draggedIndex;
  const [overlay, setOverlay] = useState<{layerId: string; name: 'menu' | LayerSheetName} | null>(
    null,
  );
  const overlayLayer = layers.find(({id}) => id === overlay?.layerId);
  const closeOverlay = () => setOverlay(null);
  const showMenu = useCallback((layerId: string) => setOverlay({layerId, name: 'menu'}), []);

  const layerOrder = layers.map(({id}) => id).join();
  useLayoutEffect(() => position.set(null), [position, layerOrder]);

  async function dropLayer(layerId: string, fromIndex: number, toIndex: number) {
    if (toIndex === fromIndex) {
      position.set(null);
      return;
    }
    await moveLayer(layerId, toIndex).catch(error => {
      position.set(null);
      toast.showError(error);
    });
  }

  return (
    <View role="list" style={styles.list}>
      {layers.map((layer, index) =>
        isRendered(index) ? (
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
        ) : (
          <View key={layer.id} style={{height: rowHeight}} />
        ),
      )}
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
