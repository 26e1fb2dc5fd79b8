import type {TextObject} from '../../../model/feature';
import type {Position} from '../../../model/geometry';
import {getTextAnchor} from '../../formats/mapinfo/shapes';
import type {GeometryParts} from '../../geometry/parts';
import type {ExportFeature} from '../ExportJob';
import {classifyFeature, getTextWidth} from '../mapinfo/objects';
import type {PartClauses} from '../mapinfo/styleClauses';

const INDENT = '    ';

function formatPositions(positions: Position[]): string {
  return positions.map(([x, y]) => `${x} ${y}\n`).join('');
}

function formatSections(sections: Position[][]): string {
  return sections.map(section => `  ${section.length}\n${formatPositions(section)}`).join('');
}

function formatClauses(...clauses: string[]): string {
  return clauses.map(clause => `${INDENT}${clause}\n`).join('');
}

function formatRegion({polygons}: GeometryParts, {outline, fill}: PartClauses): string {
  const rings = polygons.flat();
  return `Region ${rings.length}\n${formatSections(rings)}${formatClauses(outline, fill)}`;
}

function formatPolyline({lines}: GeometryParts, {line}: PartClauses): string {
  const body =
    lines.length === 1
      ? `${lines[0].length}\n${formatPositions(lines[0])}`
      : `Multiple ${lines.length}\n${formatSections(lines)}`;
  return `Pline ${body}${formatClauses(line)}`;
}

function formatMultipoint({points}: GeometryParts, {symbol}: PartClauses): string {
  return `MultiPoint ${points.length}\n${formatPositions(points)}${formatClauses(symbol)}`;
}

function formatCollection(parts: GeometryParts, clauses: PartClauses): string {
  const members = [
    parts.polygons.length > 0 && formatRegion(parts, clauses),
    parts.lines.length > 0 && formatPolyline(parts, clauses),
    parts.points.length > 0 && formatMultipoint(parts, clauses),
  ].filter(Boolean);
  return `Collection ${members.length}\n${members.join('')}`;
}

/** The box has the size of the unrotated text, and lies where readers derive `anchor` from it. */
function formatText(anchor: Position, textObject: TextObject, clauses: PartClauses): string {
  const {text, height, angle, mapInfoClauses = ''} = textObject;
  const width = getTextWidth(textObject);
  const [x, y] = getTextAnchor([0, 0, width, height], height, angle).map(
    (offset, axis) => anchor[axis] - offset,
  );
  const escaped = text.replaceAll('\\', '\\\\').replaceAll('"', '\\"').replace(/\r?\n/g, '\\n');
  const layoutClauses = mapInfoClauses.split('\n').filter(Boolean);
  const labelLine = layoutClauses.filter(clause => /^Label Line/i.test(clause));
  return `Text\n${formatClauses(
    `"${escaped}"`,
    `${x} ${y} ${x + width} ${y + height}`,
    clauses.text,
    ...layoutClauses.filter(clause => !labelLine.includes(clause)),
    ...(angle === 0 ? [] : [`Angle ${angle}`]),
    ...labelLine.flatMap(clause => [clause, clauses.line]),
  )}`;
}

/** Returns the object of a feature, with `\n` line ends. */
export function formatMifObject(feature: ExportFeature, clauses: PartClauses): string {
  const {kind, parts} = classifyFeature(feature);
  switch (kind) {
    case 'none':
      return 'None\n';
    case 'text':
      return formatText(parts.points[0], feature.textObject as TextObject, clauses);
    case 'point':
      return `Point ${formatPositions(parts.points)}${formatClauses(clauses.symbol)}`;
    case 'multipoint':
      return formatMultipoint(parts, clauses);
    case 'polyline':
      return formatPolyline(parts, clauses);
    case 'region':
      return formatRegion(parts, clauses);
    case 'collection':
      return formatCollection(parts, clauses);
  }
}
