import type {AttributeValue} from '../../../model/feature';
import type {LabelRule, Style} from '../../../model/style';
import type {Viewport} from '../../../model/viewport';
import {FeatureView} from '../FeatureView';
import type {FeatureSet} from '../FeatureView';
import {thinFeatures} from '../thinFeatures';
import {LABEL_MARGIN_DP} from './labelCandidates';
import type {LabelSource} from './labelCandidates';

/** Of more features in view, one per cell is a candidate: the rest would collide with it anyway. */
const MAX_UNTHINNED_COUNT = 2500;
const THINNING_CELL_EM = 1.2;
const MAX_LABEL_LENGTH = 200;
/** Hides the binary rounding error of a computed number. */
const SIGNIFICANT_DIGIT_COUNT = 12;

export interface LabeledLayer {
  layerId: string;
  features: FeatureSet;
  rule: LabelRule;
  style: Style;
  /** Returns the value of the rule's expression for each of `featureIds`. */
  evaluate(featureIds: number[]): Promise<AttributeValue[]>;
}

/** Picks the features to label in `viewport` and gets their text, with the user's overrides. */
export async function createLabelSource(
  {layerId, features, rule, style, evaluate}: LabeledLayer,
  viewport: Viewport,
): Promise<LabelSource> {
  const {store, mask} = features;
  const view = new FeatureView(features, viewport, LABEL_MARGIN_DP);
  const indexes = new Set(thinFeatures(view, MAX_UNTHINNED_COUNT, rule.size * THINNING_CELL_EM));
  for (const [index, {position}] of store.labelOverrides) {
    // A moved label can be in view while its feature is not.
    if (position && (!mask || mask[index])) {
      indexes.add(index);
    }
  }
  const values = await evaluate([...indexes].map(index => store.featureIds[index]));
  const texts = new Map<number, string>();
  for (const [position, index] of [...indexes].entries()) {
    const override = store.labelOverrides.get(index);
    const text = formatLabel(override?.text ?? values[position] ?? '');
    if (text && !override?.hidden && !store.textObjects.has(index)) {
      texts.set(index, text);
    }
  }
  return {layerId, view, rule, style, texts};
}

function formatLabel(value: string | number | boolean): string {
  const isFraction = typeof value === 'number' && !Number.isInteger(value);
  const text = String(isFraction ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value);
  return text.replaceAll('\r', '').trim().slice(0, MAX_LABEL_LENGTH);
}
