import {formatDate, getLanguage, i18n} from '../../i18n';
import {createId} from '../../model/createId';
import {isVectorLayer, type VectorLayer} from '../../model/layer';
import {getCrsName} from '../../model/projections/displayName';
import {getDefaultLayout} from '../../model/reports/pageLayout';
import type {Box, FrameType, PageSetup, ReportFrame} from '../../model/reports/report';
import type {WorkspaceContext} from '../context';
import {getWorkspaceExtent} from './frameExtent';

const DEFAULT_COLUMN_COUNT = 5;
const NOTE_FONT_SIZE = 7;

export function listDefaultColumns(layer: VectorLayer | undefined): string[] {
  return layer?.fields.slice(0, DEFAULT_COLUMN_COUNT).map(field => field.column) ?? [];
}

/** Returns a frame that shows something at once. */
export function createFrame(context: WorkspaceContext, type: FrameType, box: Box): ReportFrame {
  const base = {id: createId(), ...box};
  const text = i18n.t(`frames.${type}`, {ns: 'reports'});
  switch (type) {
    case 'map': {
      const frame: ReportFrame<'map'> = {...base, type, props: {extent: null, hasGrid: false}};
      return {...frame, props: {...frame.props, extent: getWorkspaceExtent(context, frame)}};
    }
    case 'legend': {
      const heading = i18n.t('print.legend', {ns: 'reports'});
      return {...base, type, props: {heading, fontSize: 8, excludedLayerIds: []}};
    }
    case 'title':
      return {...base, type, props: {text, fontSize: 20, align: 'left', isBold: true}};
    case 'text':
      return {...base, type, props: {text, fontSize: 10, align: 'left', isBold: false}};
    case 'scaleBar':
      return {...base, type, props: {showsRatio: true}};
    case 'northArrow':
      return {...base, type, props: {}};
    case 'table': {
      const layer = context.repository.state.layers.find(isVectorLayer);
      const [layerId, columns] = [layer?.id ?? null, listDefaultColumns(layer)];
      return {...base, type, props: {source: 'layer', layerId, columns, sql: '', fontSize: 8}};
    }
  }
}

/** Returns a map with its title, legend, scale bar, north arrow and a note of its CRS and date. */
export function createDefaultFrames(
  context: WorkspaceContext,
  setup: PageSetup,
  title: string,
): ReportFrame[] {
  const crs = context.repository.state.mapProjection?.crs;
  const note = [crs && getCrsName(crs, getLanguage()), formatDate(Date.now())].filter(Boolean);
  return Object.entries(getDefaultLayout(setup)).map(([type, box]) => {
    const frame = createFrame(context, type as FrameType, box);
    switch (frame.type) {
      case 'title':
        return {...frame, props: {...frame.props, text: title}};
      case 'text':
        return {
          ...frame,
          props: {...frame.props, text: note.join(' · '), fontSize: NOTE_FONT_SIZE},
        };
      default:
        return frame;
    }
  });
}
