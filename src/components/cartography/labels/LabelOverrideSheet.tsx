import Tag from 'lucide-react-native/icons/tag';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {LabelOverride} from '../../../model/feature';
import type {VectorLayer} from '../../../model/layer';
import {createTransformer} from '../../../model/projections/transform';
import type {FeatureDetails} from '../../../model/protocol/editing';
import {getDisplayBounds} from '../../../model/protocol/map';
import {styleStore} from '../../../stores/cartography/styleStore';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {theme} from '../../../theme';
import {
  Button,
  ListGroup,
  ListRow,
  Sheet,
  SwitchRow,
  Text,
  useDialogs,
  useLatestResult,
  useToast,
} from '../../controls';
import type {MapTouch} from '../../map/useMapGestures';
import {LayerPreview} from '../LayerPreview';

/** Of the window's height. */
const MAP_HEIGHT_FRACTION = 0.32;

interface LabelOverrideSheetProps {
  layer: VectorLayer;
  feature: FeatureDetails;
  onClose(): void;
}

/** Changes the label of one feature. Each change is saved at once, as an undo step. */
export function LabelOverrideSheet({layer, feature, onClose}: LabelOverrideSheetProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const context = useWorkspaceContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const {height} = useWindowDimensions();
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const [layerId, featureId] = [layer.id, feature.id];
  const override = feature.labelOverride ?? {};
  const loadBounds = useCallback(
    () => context.engine.call(getDisplayBounds, {layerId, featureIds: [featureId]}),
    [context, layerId, featureId],
  );
  const bounds = useLatestResult(loadBounds).value;

  const saveOverride = (next: LabelOverride) =>
    context.getState(styleStore).setLabelOverride({layerId, featureId}, next);

  function moveLabel({position: [mapX, mapY]}: MapTouch): void {
    const [x, y] = createTransformer(mapCrs ?? layer.crs, layer.crs).transformPoint(mapX, mapY);
    if (Number.isFinite(x) && Number.isFinite(y)) {
      saveOverride({...override, position: [x, y], hidden: undefined}).catch(toast.showError);
    }
  }

  const editText = () =>
    dialogs.prompt({
      title: t('override.textTitle'),
      label: t('override.text'),
      initialValue: override.text,
      confirmLabel: t('common:save'),
      onSubmit: text => saveOverride({...override, text}),
    });

  return (
    <Sheet
      icon={Tag}
      title={t('override.title')}
      subtitle={feature.title ?? layer.name}
      onClose={onClose}
      top={
        <View style={[styles.map, {height: Math.round(height * MAP_HEIGHT_FRACTION)}]}>
          <LayerPreview layer={layer} focusBounds={bounds} onTap={moveLabel} />
        </View>
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t('override.reset')}
            disabled={!feature.labelOverride}
            onPress={() => saveOverride({}).catch(toast.showError)}
          />
          <Button grow label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        {t('override.moveHint')}
      </Text>
      <ListGroup>
        <ListRow
          chevron
          title={t('override.text')}
          subtitle={override.text ?? t('override.fromExpression')}
          onPress={editText}
        />
        <SwitchRow
          title={t('override.hide')}
          value={override.hidden ?? false}
          onChange={hidden =>
            saveOverride({...override, hidden: hidden || undefined}).catch(toast.showError)
          }
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({map: {overflow: 'hidden', borderRadius: theme.radii.md}});
