import type {FeatureStyle} from '../../model/style';

/** Gives the styles of a source their ids, in order of first use. */
export class StyleRegistry {
  readonly styles: Record<string, FeatureStyle> = {};
  private readonly idsByObject = new WeakMap<FeatureStyle, string>();
  private readonly idsByJson = new Map<string, string>();

  getStyleId(style: FeatureStyle | undefined): string | null {
    if (!style) {
      return null;
    }
    return this.idsByObject.get(style) ?? this.register(style);
  }

  private register(style: FeatureStyle): string {
    const json = JSON.stringify(style);
    const styleId = this.idsByJson.get(json) ?? String(this.idsByJson.size + 1);
    this.idsByJson.set(json, styleId);
    this.idsByObject.set(style, styleId);
    this.styles[styleId] = style;
    return styleId;
  }
}
