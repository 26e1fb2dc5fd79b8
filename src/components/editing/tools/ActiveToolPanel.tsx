import type {MapCamera} from '../../map/useMapCamera';
import {MovePanel} from './MovePanel';
import {PickPanel} from './PickPanel';
import {SelectPanel} from './SelectPanel';
import {SketchPanel} from './SketchPanel';
import type {MapTool} from './ToolHeader';
import {VertexPanel} from './VertexPanel';

interface ActiveToolPanelProps {
  tool: MapTool;
  camera: MapCamera;
  hasProblem: boolean;
}

export function ActiveToolPanel({tool, camera, hasProblem}: ActiveToolPanelProps) {
  switch (tool.type) {
    case 'select':
      return <SelectPanel tool={tool} camera={camera} />;
    case 'pick':
      return <PickPanel tool={tool} camera={camera} />;
    case 'vertices':
      return <VertexPanel draft={tool} camera={camera} hasProblem={hasProblem} />;
    case 'move':
    case 'duplicate':
      return <MovePanel draft={tool} camera={camera} />;
    default:
      return <SketchPanel tool={tool} camera={camera} hasProblem={hasProblem} />;
  }
}
