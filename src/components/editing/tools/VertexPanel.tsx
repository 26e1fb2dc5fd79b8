import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {listPaths} from '../../../model/editing/paths';
import type {VertexDraft} from '../../../model/editing/tool';
import {applyVertexEdits, canDeleteVertex} from '../../../model/editing/vertexEdits';
import type {Position} from '../../../model/geometry';
import {useStore} from '../../../stores/context/useStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {Row} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';
import {DoneButton} from './DoneButton';
import {LocatedPositionButton, TypedPositionButton} from './positionButtons';
import {ShapeFigures} from './ShapeFigures';
import {PanelButton, PanelHint, PanelIconButton, ToolPanel} from './ToolPanel';
import {useCrosshair} from './useCrosshair';

interface VertexPanelProps {
  draft: VertexDraft;
  camera: MapCamera;
  hasProblem: boolean;
}

export function VertexPanel({draft, camera, hasProblem}: VertexPanelProps) {
  const {t} = useTranslation('editing');
  const {editVertex, undo} = useStore(sketchStore, state => state);
  const takeCrosshair = useCrosshair(camera);
  const {original, edits, selected, crs} = draft;
  const geometry = useMemo(() => applyVertexEdits(original, edits), [original, edits]);
  const path = selected && listPaths(geometry)[selected.pathIndex];

  function moveSelected(position: Position): void {
    if (selected) {
      editVertex({...selected, type: 'move', position});
    }
  }

  const summary = (
    <Row>
      {path && path.kind !== 'point' ? (
        <ShapeFigures
          kind={path.kind}
          geometry={hasProblem ? null : geometry}
          crs={crs}
          vertexCount={path.vertices.length}
        />
      ) : (
        <PanelHint text={t('tool.vertexHint')} />
      )}
      {selected && <LocatedPositionButton isSmall crs={crs} onPosition={moveSelected} />}
      <TypedPositionButton
        crs={crs}
        origin={selected ? path?.vertices[selected.vertexIndex] : undefined}
        submitLabel={t('actions.move')}
        disabled={!selected}
        onPosition={moveSelected}
      />
    </Row>
  );
  return (
    <ToolPanel summary={summary}>
      <PanelIconButton
        icon={Undo}
        label={t('tool.undoEdit')}
        disabled={edits.length === 0}
        onPress={undo}
      />
      <PanelIconButton
        icon={Trash}
        label={t('tool.deleteVertex')}
        disabled={!path || !canDeleteVertex(path)}
        onPress={() => selected && editVertex({...selected, type: 'delete'})}
      />
      <PanelButton
        grow
        label={t('tool.moveHere')}
        disabled={!selected}
        onPress={() => takeCrosshair(moveSelected)}
      />
      <DoneButton draft={draft} disabled={edits.length === 0 || hasProblem} />
    </ToolPanel>
  );
}
