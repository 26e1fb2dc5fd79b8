import {FlashList} from '@shopify/flash-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Share from 'lucide-react-native/icons/share';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber, formatPosition} from '../../../i18n';
import type {VectorLayer} from '../../../model/layer';
import {getCrsName} from '../../../model/projections/displayName';
import {listVertices, type VertexRow} from '../../../model/protocol/editing';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {exportStore} from '../../../stores/export/exportStore';
import {settingsStore} from '../../../stores/shell/settingsStore';
import {theme} from '../../../theme';
import {
  Button,
  Column,
  Divider,
  ErrorCard,
  LoadingView,
  Sheet,
  Text,
  useAsyncAction,
  useLatestResult,
} from '../../controls';
import {formatLength} from '../measureText';

const MAX_LISTED_VERTICES = 2000;
/** Of the sheet without its rows, and of a row. */
const FRAME_HEIGHT = 220;
const ROW_HEIGHT = 55;
const AZIMUTH_FORMAT = {minimumFractionDigits: 4, maximumFractionDigits: 4};

interface VertexListSheetProps {
  layer: VectorLayer;
  featureId: number;
  vertexCount: number;
  onClose(): void;
}

/** The coordinates of a feature, with the bearing and the length of each side. */
export function VertexListSheet({layer, featureId, vertexCount, onClose}: VertexListSheetProps) {
  const {t, i18n} = useTranslation('editing');
  const {engine} = useWorkspaceContext();
  const shareVertices = useStore(exportStore, state => state.shareVertices);
  const {units, coordinateFormat} = useStore(settingsStore, state => state);
  const vertices = useLatestResult(
    useCallback(
      () => engine.call(listVertices, {layerId: layer.id, featureId, limit: MAX_LISTED_VERTICES}),
      [engine, layer, featureId],
    ),
  );
  const share = useAsyncAction(() => shareVertices(layer.id, featureId));
  const rows = vertices.value ?? [];
  const hasParts = rows.some(row => row.partNumber > 1);
  const error = share.error ?? vertices.error;

  const renderRow = ({item}: {item: VertexRow}) => (
    <View style={styles.row}>
      <Text variant="smallLabel" color="textTertiary" style={styles.number}>
        {hasParts ? `${item.partNumber}.${item.vertexNumber}` : item.vertexNumber}
      </Text>
      <Text selectable variant="mono" style={styles.coordinates}>
        {formatPosition(item.position, layer.crs, coordinateFormat).replace('  ', '\n')}
      </Text>
      {item.side && (
        <Text variant="cell" color="textSecondary" align="right">
          {`${formatNumber(item.side.azimuth, AZIMUTH_FORMAT)}°\n${formatLength(
            item.side.length,
            units,
          )}`}
        </Text>
      )}
    </View>
  );

  return (
    <Sheet
      fullHeight
      maxHeight={FRAME_HEIGHT + vertexCount * ROW_HEIGHT}
      scroll={false}
      icon={ListOrdered}
      title={t('feature.vertexList')}
      subtitle={getCrsName(layer.crs, i18n.language)}
      top={error ? <ErrorCard error={error} /> : null}
      footer={
        <Button
          grow
          icon={Share}
          label={t('vertexList.share')}
          working={share.working}
          onPress={share.run}
        />
      }
      onClose={onClose}
    >
      <View style={styles.row}>
        <Text variant="caption" color="textTertiary" style={styles.number}>
          {t('vertexList.number')}
        </Text>
        <Text variant="caption" color="textTertiary" style={styles.coordinates}>
          {t('measures.coordinates')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('vertexList.side')}
        </Text>
      </View>
      <Divider />
      <Column grow>
        {vertices.isCurrent ? (
          <FlashList data={rows} renderItem={renderRow} ItemSeparatorComponent={Divider} />
        ) : (
          <LoadingView />
        )}
      </Column>
      {vertexCount > MAX_LISTED_VERTICES && (
        <Text variant="caption" color="textTertiary" style={styles.row}>
          {t('vertexList.truncated', {shown: MAX_LISTED_VERTICES, total: vertexCount})}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  number: {minWidth: 32},
  coordinates: {flex: 1},
});
