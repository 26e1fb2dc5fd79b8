import {kml} from '@tmcw/togeojson';

import {getExtension} from '../common/siblings';
import type {XmlDocument} from '../common/xml';
import {TreeElement} from '../common/xmlTree';

type Properties = Record<string, unknown>;

/** What applies to the features of every part, as JSON. */
export interface SharedDefinitions {
  logicalFieldNames: string[];
  /** The properties of each shared style and style map. */
  stylesByUrl: [url: string, properties: Properties | null][];
}

/** togeojson's types name a whole DOM, of which it uses what `TreeElement` has. */
export function toDocument(root: TreeElement): XmlDocument {
  return root as unknown as XmlDocument;
}

/** Returns what togeojson reports for a placemark in `style`. */
function readStyleProperties(style: TreeElement): Properties {
  const root = new TreeElement('kml');
  root.appendChild(new TreeElement('Placemark')).appendChild(style.copyDetached());
  return kml(toDocument(root)).features[0].properties ?? {};
}

/** Google Earth's `<gx:CascadingStyle>` has the id of the style that it wraps. */
function getStyleId(style: TreeElement): string | null {
  const wrapper = style.parentNode?.localName === 'CascadingStyle' ? style.parentNode : style;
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

  addPart(root: TreeElement): void {
    for (const field of root.getElementsByTagName('SimpleField')) {
      const name = structuredClone(field.getAttribute('name') ?? '');
      const type = field.getAttribute('type') ?? '';
      if (type.endsWith('string')) {
        this.textFieldNames.add(name);
      } else if (type === 'bool') {
        this.logicalFieldNames.add(name);
      }
    }
    for (const style of root.getElementsByTagName('Style')) {
      const id = getStyleId(style);
      if (id) {
        const entry = [toStyleUrl(id), readStyleProperties(style)] as const;
        this.stylesByUrl.set(...structuredClone(entry));
      }
    }
    for (const map of root.getElementsByTagName('StyleMap')) {
      const ids = [map.getAttribute('id'), map.getElementsByTagName('styleUrl')[0]?.textContent];
      const [mapUrl, styleUrl] = structuredClone(ids.map(id => toStyleUrl(id ?? '')));
      this.urlsByMapUrl.set(mapUrl, styleUrl);
    }
    for (const link of root.getElementsByTagName('href')) {
      const target = link.textContent.trim();
      if (getExtension(target) === '.kml') {
        this.linkTargets.add(structuredClone(target));
      }
    }
  }

  getSharedDefinitions(): SharedDefinitions {
    const urls = new Set([...this.stylesByUrl.keys(), ...this.urlsByMapUrl.keys()]);
    return {
      logicalFieldNames: [...this.logicalFieldNames],
      stylesByUrl: Array.from(urls, url => [
        url,
        this.stylesByUrl.get(this.urlsByMapUrl.get(url) ?? url) ?? null,
      ]),
    };
  }
}
