import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getScaleBarLength} from '../../model/scaleBar';
import {METERS_PER_KILOMETER} from '../../model/units';
import {useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Text} from '../controls';

const MAX_WIDTH_DP = 110;

/** A round ground distance at the center of the workspace's map. */
export function ScaleBar() {
  const {t} = useTranslation('map');
  const view = useStore(mapViewStore, state => state.view);
  const projection = useStore(workspaceStore, state => state.mapProjection);
  const length = view && projection && getScaleBarLength(view, projection, MAX_WIDTH_DP);
  if (!length) {
    return null;
  }
  const text =
    length.meters < METERS_PER_KILOMETER
      ? t('meters', {value: length.meters})
      : t('kilometers', {value: length.meters / METERS_PER_KILOMETER});
  return (
    <View accessible role="img" aria-label={t('scaleBar', {length: text})} style={styles.plate}>
      <Text variant="tiny" color="mapText">
        {text}
      </Text>
      <View style={[styles.bar, {width: length.widthDp}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: theme.spacing.sm,
    paddingTop: theme.spacing.xs,
    paddingBottom: 6,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.mapPlate,
    pointerEvents: 'none',
  },
  bar: {height: 5, borderColor: theme.colors.mapText, borderWidth: 1.5, borderTopWidth: 0},
});
