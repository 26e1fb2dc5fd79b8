import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Box, ReportFrame} from '../../model/reports/report';
import {theme} from '../../theme';
import {REPORT_COLORS} from '../../theme/reportStyles';
import {Icon, useDelayedFlag} from '../controls';
import {getBoxStyle} from './boxStyle';
import {useFramePicture, type FramePicture} from './useFramePicture';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface FrameAreaProps {
  frame: ReportFrame;
  frames: ReportFrame[];
  /** In dp of the page's view. */
  box: Box;
  onSelect(): void;
  /** Must be stable. It gets null when the picture is about to be freed. */
  onPicture(frameId: string, picture: FramePicture | null): void;
}

/** The outline and state of one frame. The page's canvas shows the picture that it reports. */
export function FrameArea({frame, frames, box, onSelect, onPicture}: FrameAreaProps) {
  const {t} = useTranslation('reports');
  const {picture, isDrawing} = useFramePicture(frame, frames);
  const isSlow = useDelayedFlag(isDrawing);
  useEffect(() => {
    onPicture(frame.id, picture);
    return () => onPicture(frame.id, null);
  }, [frame.id, picture, onPicture]);

  return (
    <View
      accessible
      role="button"
      aria-label={t('frameLabel', {name: t(`frames.${frame.type}`)})}
      testID="reportFrame"
      aria-busy={isDrawing}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onSelect}
      style={[styles.area, getBoxStyle(box)]}
    >
      {isSlow && <ActivityIndicator color={theme.colors.primary} />}
      {!isDrawing && picture && picture.problems.length > 0 && (
        <View style={styles.badge}>
          <Icon icon={TriangleAlert} size={14} color="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: REPORT_COLORS.rule,
    borderStyle: 'dashed',
    borderWidth: StyleSheet.hairlineWidth,
  },
  badge: {
    padding: theme.spacing.xs,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.warningFill,
  },
});
