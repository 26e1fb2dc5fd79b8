import {StyleSheet} from 'react-native';
import {listAttributions} from '../../model/onlineLayer';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Text} from '../controls';

/** The credits of the visible tile and WMS layers. */
export function MapAttribution() {
  const text = useStore(workspaceStore, state => listAttributions(state.layers).join(' · '));
  return text ? (
    <Text variant="tiny" color="mapText" numberOfLines={2} style={styles.plate}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: 260,
    marginTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.mapPlate,
  },
});
