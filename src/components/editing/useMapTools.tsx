import {useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Tool} from '../../model/editing/tool';
import type {Position} from '../../model/geometry';
import {isVectorLayer} from '../../model/layer';
import {getMeasurer} from '../../model/measure/measurer';
import {WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import type {MapProbe} from '../../model/protocol/editing';
import type {Point} from '../../model/viewport';
import {useStore} from '../../stores/context/useStore';
import {toolStore} from '../../stores/editing/toolStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useBackHandler, useIsTablet} from '../controls';
import type {MapTools} from '../map/MapTools';
import type {MapCamera} from '../map/useMapCamera';
import {ToolOverlay} from './canvas/ToolOverlay';
import {AttributeForm} from './feature/AttributeForm';
import {TapResultSheet} from './feature/TapResultSheet';
import {LocationStatus} from './LocationStatus';
import {DraftNotice, SelectionNotice} from './MapNotices';
import {formatLength} from './measureText';
import {PlaceSearch} from './PlaceSearch';
import {ToolBar} from './ToolBar';
import {ActiveToolPanel} from './tools/ActiveToolPanel';
import {Crosshair} from './tools/Crosshair';
import {ProblemNotice} from './tools/ProblemNotice';
import {useShapeProblem, useSnapPoint, useUnmaskedShapes} from './tools/toolFeedback';
import {ToolHeader} from './tools/ToolHeader';
import {useMoveBehavior} from './tools/useMoveBehavior';
import {useSketchBehavior} from './tools/useSketchBehavior';
import {useTapBehavior} from './tools/useTapBehavior';
import {useVertexBehavior} from './tools/useVertexBehavior';
import {useMapLocation} from './useLocation';

const MIN_SHOWN_GUIDE_METERS = 0.01;

function ToolSheets({tool}: {tool: Tool | null}) {
  const layers = useStore(workspaceStore, state => state.layers);
  if (tool?.type === 'attributes' || (tool?.type === 'draw' && tool.isFormOpen)) {
    const layer = layers.filter(isVectorLayer).find(({id}) => id === tool.layerId);
    return layer ? <AttributeForm draft={tool} layer={layer} /> : null;
  }
  return tool ? null : <TapResultSheet />;
}

/** Measures between two map positions as the tool's own CRS would. */
function measureGuide(ends: Position[], mapCrs: Crs, toolCrs: Crs): number {
  const [from, to] = ends.map(([x, y]) => createTransformer(mapCrs, toolCrs).transformPoint(x, y));
  return Number.isFinite(from[0] + to[0])
    ? getMeasurer(toolCrs).measureDistance(from, to).value
    : 0;
}

/** The tools of the workspace's map: search, selection, measuring and drawing. */
export function useMapTools(camera: MapCamera): MapTools {
  const tool = useStore(toolStore, state => state.tool);
  const suspend = useStore(toolStore, state => state.suspend);
  const units = useStore(settingsStore, state => state.units);
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs ?? WGS84);
  const isTablet = useIsTablet();
  const isMapInFront = useStore(layoutStore, state => state.section === 'map') || isTablet;
  const mapTool = tool?.type === 'attributes' ? null : tool;
  useBackHandler(mapTool !== null && isMapInFront, suspend);

  const dragPosition = useSharedValue<Point | null>(null);
  const environment = {tool, mapCrs, camera, dragPosition};
  const sketchBehavior = useSketchBehavior(environment);
  const vertexBehavior = useVertexBehavior(environment);
  const moveBehavior = useMoveBehavior(environment);
  const tapBehavior = useTapBehavior(environment, isMapInFront);
  const {scene, gestures, hasCrosshair, dragProbe} =
    sketchBehavior ?? vertexBehavior ?? moveBehavior ?? tapBehavior;

  const view = useStore(mapViewStore, state => (hasCrosshair ? state.view : null));
  const crosshairProbe = useMemo(
    (): MapProbe | null => view && {position: [view.centerX, view.centerY], scale: view.scale},
    [view],
  );
  const snap = useSnapPoint(dragProbe ?? crosshairProbe);
  const problem = useShapeProblem(mapTool);
  const unmaskedShapes = useUnmaskedShapes();
  const location = useMapLocation(mapCrs);

  const toolCrs = mapTool?.crs ?? mapCrs;
  const guideStart = scene.selectedHandle ?? scene.guideOrigins?.[0];
  const guideEnd = snap?.mapPosition ?? crosshairProbe?.position;
  const guideLength =
    guideStart && guideEnd ? measureGuide([guideStart, guideEnd], mapCrs, toolCrs) : 0;
  const problemPosition = problem?.location
    ? createTransformer(toolCrs, mapCrs).transformPoint(problem.location[0], problem.location[1])
    : null;

  // These keep their identity, so that React skips them as the view changes during a gesture.
  const hasMapTool = mapTool !== null;
  const toolBar = useMemo(() => (hasMapTool ? <LocationStatus /> : <ToolBar />), [hasMapTool]);
  const toolSheets = useMemo(() => <ToolSheets tool={tool} />, [tool]);
  const searchField = useMemo(
    () => (
      <>
        <PlaceSearch mapCrs={mapCrs} />
        <DraftNotice />
        <SelectionNotice />
      </>
    ),
    [mapCrs],
  );

  return {
    gestures,
    canvasOverlay: (
      <ToolOverlay
        aim={{geometry: camera.geometry, dragPosition, snapPosition: snap?.mapPosition ?? null}}
        scene={scene}
        unmaskedShapes={unmaskedShapes}
        problemPosition={problemPosition}
        location={location}
      />
    ),
    viewOverlay: (
      <>
        {hasCrosshair && (
          <Crosshair
            snapKind={snap?.kind ?? null}
            label={guideLength >= MIN_SHOWN_GUIDE_METERS ? formatLength(guideLength, units) : null}
          />
        )}
        {problem && <ProblemNotice problem={problem} />}
        {isMapInFront && toolSheets}
      </>
    ),
    searchField,
    toolBar,
    mode: mapTool && {
      header: <ToolHeader tool={mapTool} />,
      panel: <ActiveToolPanel tool={mapTool} camera={camera} hasProblem={problem !== null} />,
    },
  };
}
