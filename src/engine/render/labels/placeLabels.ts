import type {TextItem} from '../../../model/displayList';
import type {FontMetrics} from '../../../model/mapFonts';
import type {Point} from '../../../model/viewport';
import {CollisionIndex} from './CollisionIndex';
import {listLabelCandidates} from './labelCandidates';
import type {LabelCandidate, LabelSource} from './labelCandidates';

/** A street is often many features: its name is not repeated closer than this. */
const MIN_REPEAT_DISTANCE_DP = 180;

interface Entry {
  candidate: LabelCandidate;
  item: TextItem;
}

/**
 * Places labels greedily, so that none overlap: pinned ones, then those of `retainedKeys` in their
 * order, then the rest by layer. A label's key ends with the index of the layout that it took.
 */
export function placeLabels(
  sources: LabelSource[],
  metrics: FontMetrics,
  retainedKeys: string[],
): {items: TextItem[]; labelKeys: string[]} {
  const items: TextItem[] = [];
  const pendingEntries = new Map<string, Entry>();
  for (const source of sources) {
    const {font, size, color, haloColor} = source.rule;
    const item: TextItem = {type: 'text', style: {font, size, color, haloColor}, runs: []};
    items.unshift(item);
    for (const candidate of listLabelCandidates(source, metrics)) {
      pendingEntries.set(candidate.key, {candidate, item});
    }
  }

  const collisions = new CollisionIndex();
  const lineAnchorsByText = new Map<string, Point[]>();
  const labelKeys: string[] = [];

  function tryLayout({candidate, item}: Entry, layoutIndex: number): boolean {
    const {key, text, anchor, isPinned, isAlongLine} = candidate;
    const twinAnchors = (isAlongLine && lineAnchorsByText.get(text)) || [];
    const isRepeat = twinAnchors.some(
      ([x, y]) => Math.hypot(x - anchor[0], y - anchor[1]) < MIN_REPEAT_DISTANCE_DP,
    );
    const layout = isRepeat ? null : candidate.layouts[layoutIndex]?.();
    if (!layout || (!isPinned && layout.boxes.some(box => collisions.collides(box)))) {
      return false;
    }
    layout.boxes.forEach(box => collisions.add(box));
    item.runs.push(...layout.runs);
    labelKeys.push(`${key}#${layoutIndex}`);
    pendingEntries.delete(key);
    if (isAlongLine) {
      lineAnchorsByText.set(text, [...twinAnchors, anchor]);
    }
    return true;
  }

  for (const entry of pendingEntries.values()) {
    if (entry.candidate.isPinned) {
      tryLayout(entry, 0);
    }
  }
  for (const labelKey of retainedKeys) {
    const [key, layoutIndex] = labelKey.split('#');
    const entry = pendingEntries.get(key);
    if (entry) {
      tryLayout(entry, Number(layoutIndex));
    }
  }
  for (const entry of pendingEntries.values()) {
    entry.candidate.layouts.some((_, layoutIndex) => tryLayout(entry, layoutIndex));
  }
  return {items: items.filter(item => item.runs.length > 0), labelKeys};
}
