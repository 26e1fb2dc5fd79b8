import type {DisplayItem} from '../../model/displayList';
import type {OnlineLabels} from '../../model/onlineLayer';
import type {FeaturePages} from '../../model/protocol/online';
import type {Style} from '../../model/style';
import type {Viewport} from '../../model/viewport';
import type {FeatureSet} from '../render/FeatureView';
import {createLabelSource} from '../render/labels/createLabelSource';
import {getFontMetrics} from '../render/labels/fontMetrics';
import {placeLabels} from '../render/labels/placeLabels';
import type {EngineContext} from '../runtime/EngineContext';
import {evaluateExpression} from '../sql/expressions';
import {getPagesContext} from './pagesLayer';

interface PageLabelsRequest extends FeaturePages {
  layerId: string;
  style: Style;
  viewport: Viewport;
}

/** Places the labels of an online layer among themselves; those of other layers are not avoided. */
export async function paintPageLabels(
  context: EngineContext,
  {layerId, pages, decoding, style, viewport}: PageLabelsRequest,
  features: FeatureSet,
  {rule, fieldNames}: OnlineLabels,
): Promise<DisplayItem[]> {
  const evaluateLabels = (featureIds: number[]) =>
    evaluateExpression(
      getPagesContext(context, {layerId, featurePages: {pages, decoding}, fieldNames}),
      layerId,
      rule.expression,
      featureIds,
    );
  const source = await createLabelSource(
    {layerId, features, rule, style, evaluate: evaluateLabels},
    viewport,
  );
  return placeLabels([source], getFontMetrics(context), []).items;
}
