import {describeError, i18n} from '../../i18n';
import {isVectorLayer, type Layer} from '../../model/layer';
import {listAttributions} from '../../model/onlineLayer';
import type {RenderTarget} from '../../model/protocol/map';
import {convertPointsToDp, type DrawingPart} from '../../model/reports/pageDrawing';
import {insetBox, type Box} from '../../model/reports/report';
import type {LabelRule} from '../../model/style';
import {isInScaleRange} from '../../model/viewport';
import {REPORT_COLORS} from '../../theme/reportStyles';
import type {WorkspaceContext} from '../context';
import {renderMap} from '../map/renderMap';
import {findIncompleteOnlineLayers} from '../online/loadOnlineFrame';
import {drawGrid} from './drawing/drawGrid';
import {createTextStyle, type Sketch} from './drawing/Sketch';

const BORDER_WIDTH_DP = 1.2;
const CREDIT_STYLE = createTextStyle(convertPointsToDp(5.5), {haloColor: REPORT_COLORS.paper});

interface MapRequest extends RenderTarget {
  layers: Layer[];
  /** Where the map lies in its frame. */
  box: Box;
  hasGrid: boolean;
  signal: AbortSignal;
}

function getLabelRuleAtScale(rule: LabelRule | null, denominator: number): LabelRule | null {
  return rule && denominator <= (rule.maxScale ?? Infinity) ? {...rule, maxScale: undefined} : null;
}

/** Applies scale ranges at the printed scale, which the renderer would take for a screen's. */
export function listLayersAtScale(layers: Layer[], denominator: number): Layer[] {
  return layers.map(layer => ({
    ...layer,
    visible: layer.visible && isInScaleRange(layer.scaleRange, denominator),
    scaleRange: {min: null, max: null},
    ...(isVectorLayer(layer) && {labelRule: getLabelRuleAtScale(layer.labelRule, denominator)}),
  }));
}

/** Names each visible layer that would be absent from the page, or incomplete. */
async function listMissingLayers(
  context: WorkspaceContext,
  {layers, viewport, medium, signal}: MapRequest,
): Promise<string[]> {
  const visibleLayers = layers.filter(layer => layer.visible);
  const failures = [
    ...visibleLayers.flatMap(layer =>
      layer.state === 'error' ? [{layer, problem: layer.error}] : [],
    ),
    ...(medium === 'print'
      ? await findIncompleteOnlineLayers(context, visibleLayers, viewport, signal)
      : []),
  ];
  return [
    ...failures.map(({layer: {name}, problem}) =>
      i18n.t('problems.layerMissing', {ns: 'reports', name, reason: describeError(problem).title}),
    ),
    ...visibleLayers
      .filter(layer => layer.state === 'loading')
      .map(({name}) => i18n.t('problems.layerLoading', {ns: 'reports', name})),
  ];
}

function drawCredits(sketch: Sketch, layers: Layer[], {x, y, width, height}: Box): void {
  const {size} = CREDIT_STYLE;
  const lines = sketch.wrap(listAttributions(layers).join(' · '), CREDIT_STYLE, width - size);
  lines.reverse().forEach((line, index) => {
    const middle = y + height - (index * 1.2 + 1) * size;
    sketch.addText(line, [x + width - size / 2, middle], CREDIT_STYLE, 'right');
  });
}

/** Returns the layers, and draws on `sketch` what goes over them: grid, credits and border. */
export async function drawMapFrame(
  context: WorkspaceContext,
  sketch: Sketch,
  request: MapRequest,
): Promise<{parts: DrawingPart[]; problems: string[]}> {
  const {layers, viewport, medium, box, hasGrid, signal} = request;
  const problems = await listMissingLayers(context, request);
  const frames = await renderMap(context, {layers}, {viewport, medium}, signal);
  if (hasGrid) {
    drawGrid(sketch, viewport, box);
  }
  drawCredits(sketch, layers, box);
  sketch.addRectangle(insetBox(box, BORDER_WIDTH_DP / 2), {
    stroke: REPORT_COLORS.ink,
    strokeWidth: BORDER_WIDTH_DP,
  });
  return {parts: frames.map(({displayList, opacity}) => ({box, displayList, opacity})), problems};
}
