import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {SnapPoint} from '../../../model/protocol/editing';
import {theme} from '../../../theme';
import {Text} from '../../controls';

const SIZE = 60;
const RETICLE_PATH = 'M30 13a17 17 0 1 0 .01 0M30 3v17M30 40v17M3 30h17M40 30h17M30 30h.01';

interface CrosshairProps {
  snapKind: SnapPoint['kind'] | null;
  /** The length of the dashed guide. */
  label: string | null;
}

/** Stays at the center while the map moves under it. */
export function Crosshair({snapKind, label}: CrosshairProps) {
  const {t} = useTranslation('editing');
  const {paper, mapText, success} = theme.colors;
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t(snapKind ? `tool.snappedTo.${snapKind}` : 'tool.crosshair')}
      >
        <Svg width={SIZE} height={SIZE} fill="none">
          <Path d={RETICLE_PATH} stroke={mapText} strokeWidth={4} strokeLinecap="round" />
          <Path
            d={RETICLE_PATH}
            stroke={snapKind ? success : paper}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {label && (
        <View style={styles.label}>
          <Text variant="smallLabel" style={styles.labelText}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: SIZE / 2,
    marginBottom: theme.spacing.md,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radii.sm,
  },
  labelText: {fontVariant: ['tabular-nums']},
});
