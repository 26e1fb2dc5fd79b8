import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShapeProblem} from '../../../model/protocol/editing';
import {theme} from '../../../theme';
import {Banner} from '../../controls';

/** It floats over the map, since a taller panel would move the crosshair. */
export function ProblemNotice({problem}: {problem: ShapeProblem}) {
  const {t} = useTranslation('editing');
  return (
    <View style={styles.notice}>
      <Banner rounded tone="error" icon={TriangleAlert} message={t(`problems.${problem.reason}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: theme.spacing.md,
    left: theme.spacing.md,
    right: theme.spacing.md,
    pointerEvents: 'none',
  },
});
