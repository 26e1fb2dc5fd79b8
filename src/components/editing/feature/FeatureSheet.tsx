import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../../i18n';
import {toAttributeText} from '../../../i18n/attributes';
import type {VectorLayer} from '../../../model/layer';
import {getFeatureDetails, type FeatureDetails} from '../../../model/protocol/editing';
import type {RasterCell} from '../../../model/protocol/raster';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {identifyStore} from '../../../stores/editing/identifyStore';
import {toolLaunchStore} from '../../../stores/editing/toolLaunchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {
  ActionMenu,
  Button,
  ErrorCard,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  useLatestResult,
} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {RasterCellList} from '../../raster/RasterCellList';
import {FeatureSheetExtras} from '../FeatureSheetExtras';
import {useDraftGuard} from '../useDraftGuard';
import {FeatureSummary} from './FeatureSummary';
import {useFeatureActions} from './useFeatureActions';
import {VertexListSheet} from './VertexListSheet';

interface FeatureSheetProps {
  layer: VectorLayer;
  featureId: number;
  cells: RasterCell[];
  /** Set when the tap found other features too. */
  onShowList?(): void;
}

function FeatureButtons({layer, feature}: {layer: VectorLayer; feature: FeatureDetails}) {
  const {t} = useTranslation('editing');
  const start = useStore(toolStore, state => state.start);
  const startVertexEditing = useStore(toolLaunchStore, state => state.startVertexEditing);
  const guardDraft = useDraftGuard();
  const listActions = useFeatureActions();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const {id: featureId, geometryKinds, attributes} = feature;
  const {viewActions, editActions, deleteAction} = listActions({
    layerId: layer.id,
    featureIds: [featureId],
    geometryKinds,
  });

  function editAttributes(): void {
    const initialTexts = Object.fromEntries(
      layer.fields.map(({column, type, name}) => [column, toAttributeText(type, attributes[name])]),
    );
    start({type: 'attributes', layerId: layer.id, featureId, initialTexts, texts: {}});
  }

  return (
    <>
      <Button
        compact
        grow
        icon={Pencil}
        label={t('feature.editAttributes')}
        accessibilityLabel={t('feature.editAttributesLabel')}
        disabled={layer.fields.length === 0}
        onPress={() => guardDraft(editAttributes)}
      />
      <Button
        compact
        grow
        variant="secondary"
        icon={Spline}
        label={t('feature.editVertices')}
        accessibilityLabel={t('feature.editVerticesLabel')}
        onPress={() => guardDraft(() => startVertexEditing(layer.id, featureId))}
      />
      <IconButton icon={Ellipsis} label={t('feature.actions')} onPress={() => setMenuOpen(true)} />
      <ActionMenu
        visible={isMenuOpen}
        title={feature.title ?? t('feature.untitled', {id: featureId})}
        subtitle={layer.name}
        actions={[...viewActions, ...editActions, deleteAction]}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

/** One feature, in a sheet that leaves the map in use. */
export function FeatureSheet({layer, featureId, cells, onShowList}: FeatureSheetProps) {
  const {t} = useTranslation('editing');
  const {engine} = useWorkspaceContext();
  const close = useStore(identifyStore, state => state.close);
  const [isVertexListOpen, setVertexListOpen] = useState(false);
  // Every edit replaces `layer`, which reloads the feature.
  const details = useLatestResult(
    useCallback(
      () => engine.call(getFeatureDetails, {layerId: layer.id, featureId}),
      [engine, layer, featureId],
    ),
  );
  const feature = details.value;
  const isDeleted = feature === null;
  useEffect(() => {
    if (isDeleted) {
      close();
    }
  }, [isDeleted, close]);

  if (!feature && !details.error) {
    return null;
  }
  const idText = t('feature.untitled', {id: featureId});
  return (
    <>
      <Sheet
        modal={false}
        icon={getLayerIcon(layer)}
        title={feature?.title ?? idText}
        subtitle={feature?.title ? `${layer.name} · ${idText}` : layer.name}
        actions={
          onShowList && (
            <IconButton icon={ChevronLeft} label={t('feature.backToList')} onPress={onShowList} />
          )
        }
        footer={feature && <FeatureButtons layer={layer} feature={feature} />}
        onClose={close}
      >
        <ErrorCard error={details.error} onRetry={details.retry} />
        {feature && <FeatureSummary layer={layer} feature={feature} />}
        {feature && feature.vertexCount > 1 && (
          <ListGroup>
            <ListRow
              chevron
              icon={ListOrdered}
              title={t('feature.vertexList')}
              value={formatNumber(feature.vertexCount)}
              onPress={() => setVertexListOpen(true)}
            />
          </ListGroup>
        )}
        {feature && <FeatureSheetExtras layer={layer} feature={feature} onClose={close} />}
        {cells.length > 0 && <RasterCellList cells={cells} />}
      </Sheet>
      {feature && isVertexListOpen && (
        <VertexListSheet
          layer={layer}
          featureId={featureId}
          vertexCount={feature.vertexCount}
          onClose={() => setVertexListOpen(false)}
        />
      )}
    </>
  );
}
