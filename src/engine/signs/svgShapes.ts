import colorString from 'color-string';
import svgpath from 'svgpath';
import {SIGN_COLOR, type SignPaint, type SignShape} from '../../model/symbols';
import {getChildElements, type XmlElement} from '../formats/common/xml';
import {getPathData} from './svgPathData';

const PATH_PRECISION = 3;
const CONTAINERS = ['svg', 'g', 'a', 'switch'];
/** Leaving these out would change the picture, so a file that draws one is refused. */
const UNSUPPORTED_ELEMENTS = ['text', 'image', 'use', 'foreignObject'];
const INITIAL_PROPERTIES: Properties = {fill: 'black', stroke: 'none', 'stroke-width': '1'};
const INHERITED_PROPERTIES = [
  'fill',
  'fill-rule',
  'stroke',
  'stroke-width',
  'stroke-dasharray',
  'display',
];

type Properties = Record<string, string | undefined>;

export interface SvgShape extends SignShape {
  className: string | null;
  dashArray: string | null;
}

function parseDeclarations(text: string): Properties {
  return Object.fromEntries(
    text.split(';').map(entry => entry.split(':').map(part => part.trim())),
  );
}

/** Reads the class rules, such as `.st0{fill:#f00}`, that drawing programs write. */
function readClassRules(root: XmlElement): Map<string, Properties> {
  const rules = new Map<string, Properties>();
  for (const style of Array.from(root.getElementsByTagName('style'))) {
    for (const rule of (style.textContent ?? '').split('}')) {
      const [selectors, declarations = ''] = rule.split('{');
      for (const selector of selectors.split(',').map(text => text.trim())) {
        rules.set(selector, {...rules.get(selector), ...parseDeclarations(declarations)});
      }
    }
  }
  return rules;
}

function readProperties(element: XmlElement, classRules: Map<string, Properties>): Properties {
  const attributeNames = INHERITED_PROPERTIES.filter(name => element.hasAttribute(name));
  const classNames = element.getAttribute('class')?.split(' ') ?? [];
  return Object.assign(
    Object.fromEntries(attributeNames.map(name => [name, element.getAttribute(name)])),
    ...classNames.map(name => classRules.get(`.${name}`)),
    parseDeclarations(element.getAttribute('style') ?? ''),
  );
}

export function parsePaint(text: string | undefined): SignPaint {
  if (!text || text === 'none' || text === 'transparent') {
    return null;
  }
  // QGIS marks the recolourable parts of its SVG symbols with `param(fill)`.
  if (text === SIGN_COLOR || text.startsWith('param(')) {
    return SIGN_COLOR;
  }
  const rgba = colorString.get.rgb(text);
  if (!rgba) {
    throw new Error(`paint "${text}"`);
  }
  return colorString.to.hex(rgba.slice(0, 3)).toLowerCase();
}

/** Returns how much the transform enlarges lengths, on average over both axes. */
function getTransformScale(transform: string): number {
  const points: number[][] = [];
  svgpath('M0 0L1 0L0 1')
    .transform(transform)
    .iterate(segment => {
      points.push(segment.slice(1) as number[]);
    });
  const [[x0, y0], [x1, y1], [x2, y2]] = points;
  return Math.sqrt(Math.abs((x1 - x0) * (y2 - y0) - (x2 - x0) * (y1 - y0)));
}

function createShape(
  element: XmlElement,
  pathData: string,
  properties: Properties,
  transform: string,
): SvgShape {
  const parsedPath = svgpath(pathData);
  // The library reports malformed data in a property that its types omit.
  const problem = Reflect.get(parsedPath, 'err');
  if (problem) {
    throw new Error(problem);
  }
  const path = parsedPath.transform(transform).abs().round(PATH_PRECISION).toString();
  // Native path parsers throw on these, which a number such as 1e999 produces.
  if (/NaN|Infinity/.test(path)) {
    throw new Error('path data has a coordinate that is not finite');
  }
  const strokeWidth = parseFloat(properties['stroke-width'] ?? '');
  return {
    path,
    fill: parsePaint(properties.fill),
    fillRule: properties['fill-rule'] === 'evenodd' ? 'evenodd' : undefined,
    stroke: strokeWidth === 0 ? null : parsePaint(properties.stroke),
    strokeWidth: Number(
      ((strokeWidth || 1) * getTransformScale(transform)).toFixed(PATH_PRECISION),
    ),
    className: element.getAttribute('class'),
    dashArray: properties['stroke-dasharray'] ?? null,
  };
}

/** Flattens the drawing to paths, bottom first, with `rootTransform` applied last. */
export function readSvgShapes(root: XmlElement, rootTransform: string): SvgShape[] {
  const classRules = readClassRules(root);

  function readElement(
    element: XmlElement,
    inherited: Properties,
    parentTransform: string,
  ): SvgShape[] {
    const name = element.localName ?? '';
    const properties = {...inherited, ...readProperties(element, classRules)};
    const transform = `${parentTransform} ${element.getAttribute('transform') ?? ''}`;
    if (properties.display === 'none') {
      return [];
    }
    if (UNSUPPORTED_ELEMENTS.includes(name)) {
      throw new Error(`<${name}>`);
    }
    if (CONTAINERS.includes(name)) {
      return getChildElements(element).flatMap(child => readElement(child, properties, transform));
    }
    const pathData = getPathData(element);
    return pathData ? [createShape(element, pathData, properties, transform)] : [];
  }

  return readElement(root, INITIAL_PROPERTIES, rootTransform);
}
