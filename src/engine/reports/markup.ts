const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

/** An attribute whose value is null is omitted. */
export type Attributes = Record<string, string | number | null>;

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}

/** Escapes every attribute value. `content` is markup: pass text through `escapeMarkup`. */
export function writeElement(name: string, attributes: Attributes, content = ''): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => ` ${key}="${escapeMarkup(String(value))}"`)
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

/** Collects the `<defs>` of one SVG. */
export class Definitions {
  private readonly elements: string[] = [];

  /** Returns the reference to the new element, such as `#d1`. */
  add(name: string, attributes: Attributes, content = ''): string {
    const id = `d${this.elements.length}`;
    this.elements.push(writeElement(name, {id, ...attributes}, content));
    return `#${id}`;
  }

  /** Returns the value of a `clip-path` attribute that clips to the element `shape`. */
  addClip(shape: string): string {
    return `url(${this.add('clipPath', {}, shape)})`;
  }

  write(): string {
    return writeElement('defs', {}, this.elements.join(''));
  }
}
