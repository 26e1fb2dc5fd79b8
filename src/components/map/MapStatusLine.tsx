import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {formatPosition} from '../../i18n';
import type {Crs} from '../../model/projections/crs';
import {getShortCrsName} from '../../model/projections/displayName';
import {createTransformer} from '../../model/projections/transform';
import {getScaleDenominator} from '../../model/viewport';
import type {MapProjection} from '../../model/workspace';
import {useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Text, useIsNarrow, useToast} from '../controls';
import {ProjectionPicker} from '../projections/ProjectionPicker';

const HEIGHT = 30;
/** The part of the touch target that lies over the map. */
const TOUCH_OVERHANG = theme.sizes.touchTarget - HEIGHT;
const SCALE_DIGIT_COUNT = 3;

/** Only these texts are rendered as the view changes. */
function ViewReadout({crs, projection}: {crs: Crs; projection: MapProjection}) {
  const {t} = useTranslation('map');
  const view = useStore(mapViewStore, state => state.view);
  const format = useStore(settingsStore, state => state.coordinateFormat);
  const isNarrow = useIsNarrow();
  if (!view) {
    return null;
  }
  const position = createTransformer(projection.crs, crs).transformPoint(
    view.centerX,
    view.centerY,
  );
  const denominator = Math.round(
    Number(getScaleDenominator(view.scale, projection).toPrecision(SCALE_DIGIT_COUNT)),
  );
  return (
    <>
      <Text
        variant="smallMono"
        color="textSecondary"
        style={[styles.coordinates, isNarrow && styles.ownRow]}
      >
        {formatPosition(position, crs, format)}
      </Text>
      <Text variant="tiny" color="textTertiary">
        {t('scale', {denominator})}
      </Text>
    </>
  );
}

/** Cursor coordinates, scale and projection, under the map. */
export function MapStatusLine() {
  const {t, i18n} = useTranslation('map');
  const toast = useToast();
  const hasView = useStore(mapViewStore, state => state.view !== null);
  const readoutCrs = useStore(mapViewStore, state => state.readoutCrs);
  const setReadoutCrs = useStore(mapViewStore, state => state.setReadoutCrs);
  const projection = useStore(workspaceStore, state => state.mapProjection);
  const isNarrow = useIsNarrow();
  const [isPicking, setPicking] = useState(false);
  if (!hasView || !projection) {
    return null;
  }

  function selectCrs(crs: Crs): void {
    try {
      setReadoutCrs(crs);
      setPicking(false);
    } catch (error) {
      toast.showError(error);
    }
  }

  const crs = readoutCrs ?? projection.crs;
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('coordinatesHint')}
        onPress={() => setPicking(true)}
        style={styles.touchArea}
      >
        {({pressed}) => (
          <View style={[styles.line, isNarrow && styles.twoRows, pressed && styles.pressed]}>
            <ViewReadout crs={crs} projection={projection} />
            <Text variant="tiny" color="activeText" numberOfLines={1} style={styles.crsName}>
              {getShortCrsName(crs, i18n.language)}
            </Text>
          </View>
        )}
      </Pressable>
      <ProjectionPicker
        visible={isPicking}
        onSelect={selectCrs}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: {marginTop: -TOUCH_OVERHANG, paddingTop: TOUCH_OVERHANG},
  line: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    overflow: 'hidden',
    backgroundColor: theme.colors.background,
  },
  twoRows: {flexWrap: 'wrap', paddingVertical: 2},
  ownRow: {width: '100%'},
  pressed: {backgroundColor: theme.colors.pressed},
  coordinates: {flexGrow: 1, flexShrink: 0},
  crsName: {flexShrink: 1},
});
