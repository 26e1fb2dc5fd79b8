import {kml} from '@tmcw/togeojson';

import {getExtension} from '../common/siblings';
import type {XmlDocument, XmlElement} from '../common/xml';

type Properties = Record<string, unknown>;

function listElements(parent: XmlDocument | XmlElement, tagName: string): XmlElement[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns what togeojson reports for a placemark in `style`. */
function readStyleProperties(document: XmlDocument, style: XmlElement): Properties {
  const fragment = document.createElement('kml');
  fragment.appendChild(document.createElement('Placemark')).appendChild(style.cloneNode(true));
  return kml(fragment as unknown as XmlDocument).features[0].properties ?? {};
}

/** Google Earth's `<gx:CascadingStyle>` has the id of the style that it wraps. */
function getStyleId(style: XmlElement): string | null {
  const parent = style.parentNode as XmlElement;
  const wrapper = parent.localName === 'CascadingStyle' ? parent : style;
  return style.getAttribute('id') || wrapper.getAttribute('kml:id') || wrapper.getAttribute('id');
}

function toStyleUrl(id: string): string {
  return id.startsWith('#') ? id : `#${id}`;
}

/**
 * The schemas, shared styles and links of a file, which apply across the parts that it is read in.
 * Stored strings are cloned, since a substring would keep the text of its whole part in memory.
 */
export class KmlDefinitions {
  readonly textFieldNames = new Set<string>();
  readonly logicalFieldNames = new Set<string>();
  /** The targets of links to other KML files. */
  readonly linkTargets = new Set<string>();
  private readonly stylesByUrl = new Map<string, Properties>();
  private readonly urlsByMapUrl = new Map<string, string>();

  addPart(document: XmlDocument): void {
    for (const field of listElements(document, 'SimpleField')) {
      const name = structuredClone(field.getAttribute('name') ?? '');
      const type = field.getAttribute('type') ?? '';
      if (type.endsWith('string')) {
        this.textFieldNames.add(name);
      } else if (type === 'bool') {
        this.logicalFieldNames.add(name);
      }
    }
    for (const style of listElements(document, 'Style')) {
      const id = getStyleId(style);
      if (id) {
        const entry = [toStyleUrl(id), readStyleProperties(document, style)] as const;
        this.stylesByUrl.set(...structuredClone(entry));
      }
    }
    for (const map of listElements(document, 'StyleMap')) {
      const ids = [map.getAttribute('id'), listElements(map, 'styleUrl')[0]?.textContent];
      const [mapUrl, styleUrl] = structuredClone(ids.map(id => toStyleUrl(id ?? '')));
      this.urlsByMapUrl.set(mapUrl, styleUrl);
    }
    for (const link of listElements(document, 'href')) {
      const target = (link.textContent ?? '').trim();
      if (getExtension(target) === '.kml') {
        this.linkTargets.add(structuredClone(target));
      }
    }
  }

  findStyleProperties(styleUrl: string): Properties | undefined {
    return this.stylesByUrl.get(this.urlsByMapUrl.get(styleUrl) ?? styleUrl);
  }
}
