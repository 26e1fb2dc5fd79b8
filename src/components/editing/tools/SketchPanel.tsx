import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPosition} from '../../../i18n';
import {measureShape} from '../../../model/editing/measureShape';
import {
  buildSketchGeometry,
  type CutDraft,
  type DrawDraft,
  type MeasureTool,
} from '../../../model/editing/tool';
import {useStore} from '../../../stores/context/useStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {settingsStore} from '../../../stores/shell/settingsStore';
import {Column, Row, SegmentedTabs, Text} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';
import {describeMethod} from '../measureText';
import {DoneButton} from './DoneButton';
import {LocatedPositionButton, TypedPositionButton} from './positionButtons';
import {ShapeFigures} from './ShapeFigures';
import {PanelButton, PanelHint, PanelIconButton, ToolPanel} from './ToolPanel';
import {useCrosshair} from './useCrosshair';

interface SketchPanelProps {
  tool: MeasureTool | DrawDraft | CutDraft;
  camera: MapCamera;
  hasProblem: boolean;
}

/** Measuring, drawing, and the shapes that cut a hole or split. */
export function SketchPanel({tool, camera, hasProblem}: SketchPanelProps) {
  const {t} = useTranslation(['editing', 'common']);
  const {addVertex, undo} = useStore(sketchStore, state => state);
  const update = useStore(toolStore, state => state.update);
  const coordinateFormat = useStore(settingsStore, state => state.coordinateFormat);
  const takeCrosshair = useCrosshair(camera);
  const {kind, crs, vertices} = tool;
  const geometry = useMemo(
    () => (hasProblem ? null : buildSketchGeometry({kind, vertices})),
    [kind, vertices, hasProblem],
  );
  const lastVertex = vertices.at(-1);
  const typedButton = (
    <TypedPositionButton
      crs={crs}
      origin={lastVertex}
      submitLabel={t('tool.addPointLabel')}
      onPosition={addVertex}
    />
  );

  function renderMeasureSummary(measure: MeasureTool) {
    const {method} = measureShape(geometry, crs);
    return (
      <>
        <Row>
          <Column grow>
            <SegmentedTabs
              label={t('tools.measure')}
              options={[
                {value: 'line', label: t('measures.length')},
                {value: 'polygon', label: t('measures.area')},
              ]}
              value={kind}
              onChange={newKind => update({...measure, kind: newKind})}
            />
          </Column>
          {typedButton}
        </Row>
        <Row>
          <ShapeFigures kind={kind === 'polygon' ? kind : 'line'} geometry={geometry} crs={crs} />
        </Row>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {method ? describeMethod(method, crs) : t('tool.pointHint')}
        </Text>
      </>
    );
  }

  const drawSummary = (
    <Row>
      {kind === 'point' ? (
        <PanelHint
          text={
            lastVertex ? formatPosition(lastVertex, crs, coordinateFormat) : t('tool.pointHint')
          }
        />
      ) : (
        <ShapeFigures kind={kind} geometry={geometry} crs={crs} vertexCount={vertices.length} />
      )}
      {typedButton}
    </Row>
  );

  return (
    <ToolPanel summary={tool.type === 'measure' ? renderMeasureSummary(tool) : drawSummary}>
      <PanelIconButton
        icon={Undo}
        label={t('tool.undoPoint')}
        disabled={!lastVertex}
        onPress={undo}
      />
      <LocatedPositionButton crs={crs} onPosition={addVertex} />
      <PanelButton
        grow
        icon={Plus}
        label={t('tool.addPoint')}
        accessibilityLabel={t('tool.addPointLabel')}
        onPress={() => takeCrosshair(addVertex)}
      />
      {tool.type === 'measure' ? (
        <PanelButton
          variant="secondary"
          label={t('common:clear')}
          disabled={!lastVertex}
          onPress={() => update({...tool, vertices: []})}
        />
      ) : (
        <DoneButton draft={tool} disabled={!geometry} />
      )}
    </ToolPanel>
  );
}
