import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createExtent, getExtentViewport, getMapBox} from '../../model/reports/mapExtent';
import type {MapExtent, ReportFrame} from '../../model/reports/report';
import type {MapProjection, MapView} from '../../model/workspace';
import {formatScaleRatio} from '../../stores/reports/drawing/drawScaleBar';
import {theme} from '../../theme';
import {Button, Screen, useBackHandler} from '../controls';
import {MapCanvas} from '../map/MapCanvas';
import {useViewSize} from './useViewSize';

/** A pinch gives a scale of two significant digits, and a pan keeps the exact one. */
const SCALE_DIGIT_COUNT = 2;

interface ExtentEditorProps {
  frame: ReportFrame<'map'>;
  initialExtent: MapExtent;
  projection: MapProjection;
  onApply(extent: MapExtent): void;
  onClose(): void;
}

/** A live map with the proportions of `frame`, which is panned and zoomed to the frame's extent. */
export function ExtentEditor(props: ExtentEditorProps) {
  const {frame, initialExtent, projection, onApply, onClose} = props;
  const {t} = useTranslation('reports');
  const {t: tCommon} = useTranslation();
  const {size, onLayout} = useViewSize();
  const [extent, setExtent] = useState(initialExtent);
  const [movingView, setMovingView] = useState<MapView | null>(null);
  useBackHandler(true, onClose);

  const box = getMapBox(frame);
  /** Screen dp per dp of the page. */
  const ratio = Math.min(size.width / box.width, size.height / box.height);
  const pageProjection = useMemo(
    () => getExtentViewport(initialExtent, {width: 1, height: 1}, projection, 1).projection,
    [initialExtent, projection],
  );
  const restingView = useMemo(() => {
    const {centerX, centerY, scale} = getExtentViewport(
      extent,
      {width: 1, height: 1},
      projection,
      1,
    );
    return {centerX, centerY, scale: scale / ratio};
  }, [extent, projection, ratio]);

  function handleViewChange(view: MapView, isMoving: boolean): void {
    setMovingView(isMoving ? view : null);
    if (!isMoving) {
      const isZoomed = view.scale !== restingView.scale;
      setExtent(
        createExtent({...view, scale: view.scale * ratio}, projection, denominator =>
          isZoomed ? Number(denominator.toPrecision(SCALE_DIGIT_COUNT)) : extent.denominator,
        ),
      );
    }
  }

  return (
    <Screen
      title={t('map.extent')}
      subtitle={t('print.scale', {ratio: formatScaleRatio(extent.denominator)})}
      onBack={onClose}
      scroll={false}
      footer={<Button grow label={tCommon('apply')} onPress={() => onApply(extent)} />}
    >
      <View style={styles.desk} onLayout={onLayout}>
        {ratio > 0 && (
          <View style={{width: box.width * ratio, height: box.height * ratio}}>
            <MapCanvas
              projection={pageProjection}
              view={movingView ?? restingView}
              onViewChange={handleViewChange}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: {flex: 1, margin: theme.spacing.md, alignItems: 'center', justifyContent: 'center'},
});
