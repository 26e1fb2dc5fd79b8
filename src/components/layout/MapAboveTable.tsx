import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {ErrorBoundary, useKeyboardVisible} from '../controls';
import {TablePanel} from '../table/TablePanel';
import {useTableLayer} from '../table/useTableLayer';
import {ResizeHandle} from './ResizeHandle';
import {RetainedView} from './RetainedView';

const DEFAULT_MAP_FRACTION = 0.34;
const MAX_MAP_FRACTION = 0.7;
/** The map is cropped rather than laid out any smaller. */
const MIN_MAP_HEIGHT = 120;

interface MapAboveTableProps {
  isTableVisible: boolean;
  /** Puts the map beside the table. */
  isLandscape: boolean;
  /** The map. */
  children: ReactNode;
}

/** The phone's map, which gives part of its space to the attribute table. */
export function MapAboveTable({isTableVisible, isLandscape, children}: MapAboveTableProps) {
  const {t} = useTranslation('table');
  const [height, setHeight] = useState(1);
  const [mapFraction, setMapFraction] = useState(DEFAULT_MAP_FRACTION);
  const isKeyboardVisible = useKeyboardVisible();
  const sharedFraction = isLandscape ? DEFAULT_MAP_FRACTION : mapFraction;
  const hasTable = useTableLayer() !== undefined;
  const visibleMapFraction = !hasTable || (isKeyboardVisible && !isLandscape) ? 0 : sharedFraction;
  const resizeMap = (deltaY: number) =>
    setMapFraction(fraction => Math.max(0, Math.min(MAX_MAP_FRACTION, fraction + deltaY / height)));

  return (
    <View
      style={[styles.fill, isLandscape && styles.row]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.mapWindow, isTableVisible && {flexGrow: visibleMapFraction}]}>
        <View
          collapsable={false}
          aria-hidden={isTableVisible && visibleMapFraction === 0}
          style={styles.map}
        >
          <ErrorBoundary>{children}</ErrorBoundary>
        </View>
      </View>
      <RetainedView
        visible={isTableVisible}
        style={[styles.table, {flexGrow: 1 - visibleMapFraction}]}
      >
        {hasTable && !isLandscape && <ResizeHandle label={t('resize')} onDrag={resizeMap} />}
        <View style={styles.tablePanel}>
          <TablePanel active={isTableVisible} />
        </View>
      </RetainedView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  mapWindow: {flexBasis: 0, flexGrow: 1, overflow: 'hidden'},
  map: {flex: 1, minHeight: MIN_MAP_HEIGHT},
  table: {flexBasis: 0, backgroundColor: theme.colors.background},
  tablePanel: {flex: 1, overflow: 'hidden'},
});
