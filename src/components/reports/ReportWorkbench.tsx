import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCog from 'lucide-react-native/icons/file-cog';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FRAME_TYPES, type Report} from '../../model/reports/report';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {getFrameExtent} from '../../stores/reports/frameExtent';
import {theme} from '../../theme';
import {
  Button,
  Column,
  ErrorCard,
  IconButton,
  ProgressCard,
  Row,
  Screen,
  ScreenBody,
  Sheet,
  useBackHandler,
  useIsWide,
  useKeyboardVisible,
} from '../controls';
import {ActionTiles} from '../layers/ActionTiles';
import {ExtentEditor} from './ExtentEditor';
import {FrameBar} from './FrameBar';
import {FRAME_ICONS} from './frameIcons';
import {PageProperties} from './PageProperties';
import {PageView} from './PageView';
import {FrameProperties} from './properties/FrameProperties';
import {ReportMenu} from './ReportMenu';
import {useReportEditor} from './useReportEditor';
import {useReportExport} from './useReportExport';

const SIDE_PANEL_WIDTH = 360;

type Overlay = 'addFrame' | 'pageSetup' | 'menu' | 'extent';

/** The page of a report, with the selected frame's commands and settings under or beside it. */
export function ReportWorkbench({report, onDelete}: {report: Report; onDelete(): void}) {
  const {t} = useTranslation('reports');
  const {t: tCommon} = useTranslation();
  const context = useWorkspaceContext();
  const isWide = useIsWide();
  const isTyping = useKeyboardVisible();
  const editor = useReportEditor(report);
  const exporter = useReportExport(report);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const frame = editor.selectedFrame;
  const showsProperties = frame !== null && (isWide || isPanelOpen);
  const closeOverlay = () => setOverlay(null);
  useBackHandler(showsProperties && !isWide, () => setPanelOpen(false));

  const projection = context.repository.state.mapProjection;
  const extent = frame?.type === 'map' && getFrameExtent(context, frame);
  if (overlay === 'extent' && extent && projection) {
    return (
      <ExtentEditor
        frame={frame}
        initialExtent={extent}
        projection={projection}
        onClose={closeOverlay}
        onApply={newExtent => {
          editor.replaceFrame({...frame, props: {...frame.props, extent: newExtent}});
          closeOverlay();
        }}
      />
    );
  }

  const addActions = FRAME_TYPES.map(type => ({
    icon: FRAME_ICONS[type],
    label: t(`frames.${type}`),
    onPress() {
      closeOverlay();
      editor.addFrame(type);
    },
  }));
  const expandedStyle = isTyping ? styles.typingPanel : styles.openPanel;
  return (
    <Screen
      title={report.name}
      subtitle={`${report.pageSize} · ${t(`orientations.${report.orientation}`)}`}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Undo}
            label={tCommon('undo')}
            disabled={!editor.canUndo}
            onPress={editor.undo}
          />
          <IconButton icon={Ellipsis} label={tCommon('more')} onPress={() => setOverlay('menu')} />
        </>
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <PageView editor={editor} />
        <View style={isWide ? styles.sidePanel : showsProperties && expandedStyle}>
          <FrameBar
            editor={editor}
            propertiesToggle={
              isWide ? null : {isOn: isPanelOpen, onPress: () => setPanelOpen(!isPanelOpen)}
            }
          />
          {(showsProperties || isWide) && (
            <ScreenBody key={frame?.id}>
              {frame ? (
                <FrameProperties
                  editor={editor}
                  frame={frame}
                  onEditExtent={() => setOverlay('extent')}
                />
              ) : (
                <PageProperties editor={editor} onSelectFrame={editor.select} />
              )}
            </ScreenBody>
          )}
          <Column
            style={[
              styles.footer,
              (showsProperties || isWide) && styles.underPanel,
              isTyping && styles.hidden,
            ]}
          >
            <ErrorCard error={editor.saveError} onRetry={editor.retrySave} />
            <ErrorCard error={exporter.error} />
            <ProgressCard
              working={exporter.working}
              label={t('exporting')}
              onCancel={exporter.cancel}
            />
            <Row>
              <Button
                variant="secondary"
                icon={Plus}
                label={t('frame')}
                accessibilityLabel={t('addFrame')}
                onPress={() => setOverlay('addFrame')}
              />
              <Button
                grow
                icon={Share}
                label={t('exportPdf')}
                working={exporter.working}
                onPress={() => exporter.run('share')}
              />
            </Row>
          </Column>
        </View>
      </View>
      {overlay === 'addFrame' && (
        <Sheet title={t('addFrame')} onClose={closeOverlay}>
          <ActionTiles actions={addActions} />
        </Sheet>
      )}
      {overlay === 'pageSetup' && (
        <Sheet title={t('pageSetup')} onClose={closeOverlay}>
          <PageProperties
            editor={editor}
            onSelectFrame={frameId => {
              editor.select(frameId);
              closeOverlay();
            }}
          />
        </Sheet>
      )}
      {overlay === 'menu' && (
        <ReportMenu
          report={report}
          firstActions={[
            {icon: FileCog, label: t('pageSetup'), onPress: () => setOverlay('pageSetup')},
            {icon: Download, label: t('savePdf'), onPress: () => exporter.run('save')},
          ]}
          onClose={closeOverlay}
          onDelete={onDelete}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
  sideBySide: {flexDirection: 'row'},
  sidePanel: {width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: theme.colors.border},
  openPanel: {flex: 1.4},
  typingPanel: {flex: 4},
  underPanel: {borderTopWidth: 1, borderColor: theme.colors.border},
  footer: {paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md},
});
