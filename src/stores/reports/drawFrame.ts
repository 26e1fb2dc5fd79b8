import {describeError, i18n} from '../../i18n';
import {legendTexts} from '../../i18n/legendTexts';
import {isCancellation} from '../../model/errors/AppError';
import {listLegends} from '../../model/legend/legend';
import {indexGraphics} from '../../model/legend/swatch';
import {FONT_METRICS_ASSET_NAME, type FontMetrics} from '../../model/mapFonts';
import type {RenderTarget} from '../../model/protocol/map';
import {getExtentViewport, getMapBox, getNorthAngle} from '../../model/reports/mapExtent';
import {convertBoxToDp, type DrawingPart, type FrameDrawing} from '../../model/reports/pageDrawing';
import {findMainMap, type ReportFrame} from '../../model/reports/report';
import type {WorkspaceContext} from '../context';
import {signStore} from '../map/signStore';
import {drawLegend} from './drawing/drawLegend';
import {drawNorthArrow} from './drawing/drawNorthArrow';
import {drawScaleBar} from './drawing/drawScaleBar';
import {drawTable, getRowCapacity} from './drawing/drawTable';
import {drawText} from './drawing/drawText';
import {Sketch} from './drawing/Sketch';
import {drawMapFrame, listLayersAtScale} from './drawMapFrame';
import {getFrameExtent} from './frameExtent';
import {hasTableSource, loadTable} from './loadTable';

export interface FrameTarget extends Pick<RenderTarget, 'medium'> {
  pixelRatio: number;
  signal: AbortSignal;
}

export interface FrameResult {
  drawing: FrameDrawing;
  /** What the drawing lacks, in the user's words. */
  problems: string[];
}

interface FrameJob extends FrameTarget {
  context: WorkspaceContext;
  mainMap: ReportFrame<'map'> | null;
  createSketch(): Sketch;
}

interface FrameContent {
  parts: DrawingPart[];
  problems?: string[];
}

let fontMetrics: FontMetrics | null = null;

async function loadFontMetrics({services}: WorkspaceContext): Promise<FontMetrics> {
  fontMetrics ??= JSON.parse(
    await services.files.readEngineAsset(FONT_METRICS_ASSET_NAME),
  ) as FontMetrics;
  return fontMetrics;
}

function createEmptyContent(problem: 'noLayers' | 'noMap' | 'noTable'): FrameContent {
  return {parts: [], problems: [i18n.t(`problems.${problem}`, {ns: 'reports'})]};
}

/** Returns what a map frame shows; null without a frame or while the workspace has no map. */
function describeMap({context, pixelRatio}: FrameJob, frame: ReportFrame<'map'> | null) {
  const {mapProjection, layers} = context.repository.state;
  const extent = frame && getFrameExtent(context, frame);
  if (!extent || !mapProjection) {
    return null;
  }
  const box = getMapBox(frame);
  return {
    box,
    denominator: extent.denominator,
    viewport: getExtentViewport(extent, box, mapProjection, pixelRatio),
    layers: listLayersAtScale(layers, extent.denominator),
  };
}

async function drawMapContent(job: FrameJob, frame: ReportFrame<'map'>): Promise<FrameContent> {
  const map = describeMap(job, frame);
  if (!map) {
    return createEmptyContent('noLayers');
  }
  const [background, overlay] = [job.createSketch(), job.createSketch()];
  background.addBackground();
  const request = {...map, hasGrid: frame.props.hasGrid, medium: job.medium, signal: job.signal};
  const {parts, problems} = await drawMapFrame(job.context, overlay, request);
  return {parts: [background.toPart(), ...parts, overlay.toPart()], problems};
}

async function drawLegendContent(job: FrameJob, {props}: ReportFrame<'legend'>) {
  const {context} = job;
  await context.getState(signStore).load();
  const layers = describeMap(job, job.mainMap)?.layers ?? context.repository.state.layers;
  const legends = listLegends(layers, legendTexts).filter(
    ({layerId}) => !props.excludedLayerIds.includes(layerId),
  );
  const sketch = job.createSketch();
  const graphics = indexGraphics(context.getState(signStore).catalogs);
  const swatches = drawLegend(sketch, props, legends, graphics);
  return {parts: [sketch.toPart(), ...swatches]};
}

async function drawTableContent(job: FrameJob, {props}: ReportFrame<'table'>) {
  if (!hasTableSource(props)) {
    return createEmptyContent('noTable');
  }
  const sketch = job.createSketch();
  const limit = getRowCapacity(sketch.height, props.fontSize);
  drawTable(sketch, await loadTable(job.context, props, limit, job.signal), props.fontSize);
  return {parts: [sketch.toPart()]};
}

function drawTextContent(job: FrameJob, frame: ReportFrame<'title' | 'text'>): FrameContent {
  const sketch = job.createSketch();
  const isCut = drawText(sketch, frame);
  const problems = isCut ? [i18n.t('problems.textCut', {ns: 'reports'})] : [];
  return {parts: [sketch.toPart()], problems};
}

function drawMapMarginalia(
  job: FrameJob,
  frame: ReportFrame<'scaleBar' | 'northArrow'>,
): FrameContent {
  const map = describeMap(job, job.mainMap);
  if (!map) {
    return job.mainMap ? {parts: []} : createEmptyContent('noMap');
  }
  const sketch = job.createSketch();
  if (frame.type === 'scaleBar') {
    drawScaleBar(sketch, map.viewport, frame.props.showsRatio ? map.denominator : null);
  } else {
    drawNorthArrow(sketch, getNorthAngle(map.viewport, map.viewport.projection));
  }
  return {parts: [sketch.toPart()]};
}

async function drawContent(job: FrameJob, frame: ReportFrame): Promise<FrameContent> {
  switch (frame.type) {
    case 'map':
      return drawMapContent(job, frame);
    case 'legend':
      return drawLegendContent(job, frame);
    case 'table':
      return drawTableContent(job, frame);
    case 'title':
    case 'text':
      return drawTextContent(job, frame);
    case 'scaleBar':
    case 'northArrow':
      return drawMapMarginalia(job, frame);
  }
}

/**
 * Describes `frame`, one of `frames`, for the editor and the PDF alike. A frame whose data cannot
 * be read is empty and has the cause as its problem.
 */
export async function drawFrame(
  context: WorkspaceContext,
  frame: ReportFrame,
  frames: ReportFrame[],
  target: FrameTarget,
): Promise<FrameResult> {
  const box = convertBoxToDp(frame);
  const metrics = await loadFontMetrics(context);
  const createSketch = () => new Sketch(box, metrics);
  try {
    const job = {...target, context, mainMap: findMainMap(frames), createSketch};
    const {parts, problems = []} = await drawContent(job, frame);
    return {drawing: {box, parts}, problems};
  } catch (error) {
    if (isCancellation(error)) {
      throw error;
    }
    const name = i18n.t(`frames.${frame.type}`, {ns: 'reports'});
    const reason = describeError(error).title;
    const problem = i18n.t('problems.frameFailed', {ns: 'reports', name, reason});
    return {drawing: {box, parts: []}, problems: [problem]};
  }
}
