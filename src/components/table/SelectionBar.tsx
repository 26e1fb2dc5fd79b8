import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countIds} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {tableEditStore} from '../../stores/table/tableEditStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {theme} from '../../theme';
import {Button, IconButton, Text, useToast} from '../controls';
import {MoveSelectionButton} from '../editing/MoveSelectionButton';
import {EditSelectionSheet} from './EditSelectionSheet';
import {useSelectedIds} from './useTableLayer';
import {useUndoToast} from './useUndoToast';

const MIN_WIDE_BAR_WIDTH = 560;

/** What can be done to the selected rows. It shows nothing without a selection. */
export function SelectionBar({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation('table');
  const context = useWorkspaceContext();
  const toast = useToast();
  const showUndoToast = useUndoToast();
  const [isWide, setWide] = useState(false);
  const selectedIds = useSelectedIds(layer.id);
  const [isEditing, setEditing] = useState(false);
  const count = countIds(selectedIds);
  const isReadOnly = layer.state !== 'ready';
  if (count === 0) {
    return null;
  }

  const deleteSelection = () =>
    context
      .getState(tableEditStore)
      .deleteRows(layer.id, selectedIds)
      .then(() => showUndoToast(t('selection.deleted', {count})), toast.showError);

  return (
    <View
      role="toolbar"
      aria-label={t('selectedCount', {count})}
      onLayout={event => setWide(event.nativeEvent.layout.width >= MIN_WIDE_BAR_WIDTH)}
      style={styles.bar}
    >
      <IconButton
        icon={X}
        label={t('selection.clear')}
        onPress={() => context.getState(selectionStore).select(layer.id, [])}
      />
      {isWide && (
        <Text variant="secondary" color="textTertiary" numberOfLines={2} style={styles.hint}>
          {t('selection.hint')}
        </Text>
      )}
      <IconButton
        icon={ScanSearch}
        label={t('selection.zoom')}
        onPress={() => context.getState(mapViewStore).zoomToFeatures(layer.id, selectedIds)}
      />
      <MoveSelectionButton layer={layer} />
      <IconButton
        icon={Trash}
        label={t('selection.delete')}
        disabled={isReadOnly}
        onPress={deleteSelection}
      />
      <Button
        compact
        grow={!isWide}
        icon={isWide ? Pencil : undefined}
        label={t(isWide ? 'selection.edit' : 'selection.editShort')}
        accessibilityLabel={t('selection.edit')}
        disabled={isReadOnly || layer.fields.length === 0}
        onPress={() => setEditing(true)}
      />
      {isEditing && <EditSelectionSheet layer={layer} onClose={() => setEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    backgroundColor: theme.colors.surface,
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
  },
  hint: {flex: 1, marginHorizontal: theme.spacing.xs},
});
