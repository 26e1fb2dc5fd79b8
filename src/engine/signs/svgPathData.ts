import type {XmlElement} from '../formats/common/xml';

export function getNumberAttribute(element: XmlElement, name: string): number {
  return parseFloat(element.getAttribute(name) ?? '') || 0;
}

export function parseNumberList(text: string | null): number[] {
  return (text?.match(/[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?/gi) ?? []).map(Number);
}

function formatEllipse(cx: number, cy: number, rx: number, ry: number): string {
  return `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

function formatRectangle(element: XmlElement): string {
  const [x, y, width, height, givenRx, givenRy] = ['x', 'y', 'width', 'height', 'rx', 'ry'].map(
    name => getNumberAttribute(element, name),
  );
  const rx = Math.min(givenRx || givenRy, width / 2);
  const ry = Math.min(givenRy || givenRx, height / 2);
  const formatCorner = (dx: number, dy: number) => (rx > 0 ? `a${rx} ${ry} 0 0 1 ${dx} ${dy}` : '');
  const [innerWidth, innerHeight] = [width - 2 * rx, height - 2 * ry];
  return (
    `M${x + rx} ${y}h${innerWidth}${formatCorner(rx, ry)}v${innerHeight}${formatCorner(-rx, ry)}` +
    `h${-innerWidth}${formatCorner(-rx, -ry)}v${-innerHeight}${formatCorner(rx, -ry)}z`
  );
}

/** Returns the equivalent path of an SVG shape, or null for any other element (SVG 2, chapter 10). */
export function getPathData(element: XmlElement): string | null {
  const getNumber = (name: string) => getNumberAttribute(element, name);
  switch (element.localName) {
    case 'path':
      return element.getAttribute('d') ?? '';
    case 'rect':
      return formatRectangle(element);
    case 'circle':
      return formatEllipse(getNumber('cx'), getNumber('cy'), getNumber('r'), getNumber('r'));
    case 'ellipse':
      return formatEllipse(getNumber('cx'), getNumber('cy'), getNumber('rx'), getNumber('ry'));
    case 'line':
      return `M${getNumber('x1')} ${getNumber('y1')}L${getNumber('x2')} ${getNumber('y2')}`;
    case 'polyline':
      return `M${element.getAttribute('points')}`;
    case 'polygon':
      return `M${element.getAttribute('points')}z`;
    default:
      return null;
  }
}
