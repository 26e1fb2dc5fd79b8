import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createTransformer} from '../../../model/projections/transform';
import type {ControlPoint} from '../../../model/raster/geoTransform';
import {evaluatePlacement} from '../../../model/raster/placement';
import type {RasterLayer} from '../../../model/rasterLayer';
import {useStore} from '../../../stores/context/useStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {rasterStore} from '../../../stores/raster/rasterStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {theme} from '../../../theme';
import {
  Button,
  ErrorCard,
  IconButton,
  Screen,
  useAsyncAction,
  useDiscardGuard,
  useIsWide,
  useToast,
} from '../../controls';
import {useMapCamera} from '../../map/useMapCamera';
import {ControlPointList} from './ControlPointList';
import {ControlPointSheet, type ControlPointInput} from './ControlPointSheet';
import {PlacementPane} from './PlacementPane';
import {useControlPoints} from './useControlPoints';
import {PIXEL_PROJECTION, usePlacementLayers} from './usePlacementLayers';

const PIXEL_DECIMALS = 1;
/** About a millimetre. */
const COORDINATE_DECIMALS = {geographic: 8, projected: 3, nonEarth: 3};

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function PlacementEditor({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const {t: tCommon} = useTranslation();
  const toast = useToast();
  const isWide = useIsWide();
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs ?? layer.crs);
  const placeImage = useStore(rasterStore, state => state.placeImage);
  const zoomToLayer = useStore(mapViewStore, state => state.zoomToLayer);
  const {points, setPoints, isChanged} = useControlPoints(layer);
  const placement = useMemo(() => evaluatePlacement(points, layer), [points, layer]);
  const {imageLayers, imageBounds, mapLayers, hasReferenceLayers} = usePlacementLayers(
    layer,
    placement,
  );
  const imageCamera = useMapCamera();
  const mapCamera = useMapCamera();
  const [typedPoint, setTypedPoint] = useState<{index: number; input: ControlPointInput} | null>(
    null,
  );
  const leave = useDiscardGuard(isChanged);

  const saving = useAsyncAction(async () => {
    if (placement.state === 'fitted') {
      await placeImage(layer.id, placement.geoTransform, points);
      await zoomToLayer(layer.id);
      toast.show({message: t('placement.saved', {name: layer.name})});
      leave();
    }
  });

  function getImagePosition() {
    const {centerX, centerY} = imageCamera.view.get();
    return {
      column: roundToDecimals(centerX, PIXEL_DECIMALS),
      row: roundToDecimals(-centerY, PIXEL_DECIMALS),
    };
  }

  function addAimedPoint(): void {
    const {centerX, centerY} = mapCamera.view.get();
    const [x, y] = createTransformer(mapCrs, layer.crs)
      .transformPoint(centerX, centerY)
      .map(value => roundToDecimals(value, COORDINATE_DECIMALS[layer.crs.kind]));
    if (Number.isNaN(x)) {
      toast.show({tone: 'error', message: t('placement.outsideProjection')});
    } else {
      setPoints([...points, {...getImagePosition(), x, y}]);
    }
  }

  function startTypedPoint(): void {
    setTypedPoint({index: points.length, input: {...getImagePosition(), x: null, y: null}});
  }

  function storeTypedPoint(index: number, point: ControlPoint): void {
    setPoints([...points.slice(0, index), point, ...points.slice(index + 1)]);
    setTypedPoint(null);
  }

  const toMap = createTransformer(layer.crs, mapCrs);
  return (
    <Screen
      title={t('placement.title')}
      subtitle={layer.name}
      scroll={false}
      footer={
        <>
          {hasReferenceLayers && (
            <IconButton
              size={theme.sizes.button}
              icon={Keyboard}
              label={t('placement.typePoint')}
              onPress={startTypedPoint}
            />
          )}
          <Button
            grow
            variant="secondary"
            icon={Plus}
            label={t('placement.addPoint')}
            onPress={hasReferenceLayers ? addAimedPoint : startTypedPoint}
          />
          <Button
            label={tCommon('save')}
            disabled={placement.state !== 'fitted'}
            working={saving.working}
            onPress={saving.run}
          />
        </>
      }
    >
      <View style={[styles.body, isWide && styles.row]}>
        <View style={[styles.panes, isWide && styles.row]}>
          <PlacementPane
            title={t('placement.image')}
            camera={imageCamera}
            layers={imageLayers}
            projection={PIXEL_PROJECTION}
            initialBounds={imageBounds}
            positions={points.map(({column, row}) => [column, -row])}
          />
          {hasReferenceLayers && (
            <PlacementPane
              title={t('placement.map')}
              camera={mapCamera}
              layers={mapLayers}
              positions={points.map(({x, y}) => toMap.transformPoint(x, y))}
            />
          )}
        </View>
        <ScrollView
          style={isWide ? styles.sideList : styles.bottomList}
          contentContainerStyle={styles.listContent}
        >
          <ErrorCard error={saving.error} />
          <ControlPointList
            points={points}
            placement={placement}
            crs={layer.crs}
            emptyHint={t(hasReferenceLayers ? 'placement.hint' : 'placement.typedHint')}
            onEdit={index => setTypedPoint({index, input: points[index]})}
            onRemove={index => setPoints(points.filter((_, otherIndex) => otherIndex !== index))}
          />
        </ScrollView>
      </View>
      {typedPoint && (
        <ControlPointSheet
          title={t('placement.point', {number: typedPoint.index + 1})}
          crs={layer.crs}
          initialInput={typedPoint.input}
          onSubmit={point => storeTypedPoint(typedPoint.index, point)}
          onClose={() => setTypedPoint(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  row: {flexDirection: 'row'},
  panes: {flex: 1, gap: theme.spacing.xs},
  // Fixed, so that adding a point does not resize the panes.
  bottomList: {flexGrow: 0, height: '28%'},
  sideList: {flexGrow: 0, width: '32%', minWidth: 300},
  listContent: {padding: theme.spacing.lg, paddingBottom: theme.spacing.sm, gap: theme.spacing.sm},
});
