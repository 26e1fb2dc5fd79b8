import BringToFront from 'lucide-react-native/icons/bring-to-front';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {theme} from '../../theme';
import {Column, IconButton, Row, Text} from '../controls';
import type {ReportEditor} from './useReportEditor';

interface FrameBarProps {
  editor: ReportEditor;
  /** Null where the properties are always shown. */
  propertiesToggle: {isOn: boolean; onPress(): void} | null;
}

/** The commands of the selected frame. Its height is constant, so selecting never moves the page. */
export function FrameBar({editor, propertiesToggle}: FrameBarProps) {
  const {t} = useTranslation('reports');
  const {selectedFrame: frame, report} = editor;
  if (!frame) {
    return (
      <Row style={styles.bar}>
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.hint}>
          {t('editorHint')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap="xs" style={styles.bar}>
      <Column grow style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {t(`frames.${frame.type}`)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('size', {width: Math.round(frame.width), height: Math.round(frame.height)})}
        </Text>
      </Column>
      <IconButton
        variant="plain"
        icon={SendToBack}
        label={t('sendToBack')}
        disabled={frame === report.frames[0]}
        onPress={() => editor.reorderFrame(frame, 'back')}
      />
      <IconButton
        variant="plain"
        icon={BringToFront}
        label={t('bringToFront')}
        disabled={frame === report.frames[report.frames.length - 1]}
        onPress={() => editor.reorderFrame(frame, 'front')}
      />
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('deleteFrame')}
        onPress={() => editor.removeFrame(frame)}
      />
      {propertiesToggle && (
        <IconButton
          icon={Sliders}
          label={t('properties')}
          active={propertiesToggle.isOn}
          onPress={propertiesToggle.onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: theme.sizes.header,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.surface,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  hint: {flex: 1},
  name: {gap: 0},
});
