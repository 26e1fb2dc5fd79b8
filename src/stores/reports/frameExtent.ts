import {createExtent, getMapBox, roundUpToStandardScale} from '../../model/reports/mapExtent';
import type {MapExtent, ReportFrame} from '../../model/reports/report';
import type {WorkspaceContext} from '../context';
import {mapViewStore} from '../map/mapViewStore';

/** Returns the extent at a customary scale that shows in `frame` what the workspace's map does. */
export function getWorkspaceExtent(
  context: WorkspaceContext,
  frame: ReportFrame<'map'>,
): MapExtent | null {
  const {view, size} = context.getState(mapViewStore);
  const {mapProjection} = context.repository.state;
  if (!view || !mapProjection) {
    return null;
  }
  const box = getMapBox(frame);
  // A phone's map is tall and narrow, so matching its longer side would leave the page half empty.
  const ratio = size ? Math.min(size.width, size.height) / Math.min(box.width, box.height) : 1;
  return createExtent({...view, scale: view.scale * ratio}, mapProjection, roundUpToStandardScale);
}

/** Returns what the frame shows, or null while the workspace has no map. */
export function getFrameExtent(
  context: WorkspaceContext,
  frame: ReportFrame<'map'>,
): MapExtent | null {
  const {extent} = frame.props;
  return extent?.crsId === context.repository.state.mapProjection?.crs.id && extent
    ? extent
    : getWorkspaceExtent(context, frame);
}
