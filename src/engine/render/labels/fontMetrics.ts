import {FONT_METRICS_ASSET_NAME, type FontMetrics} from '../../../model/mapFonts';
import {readAllBytes} from '../../io/ByteSource';
import type {FileAccess} from '../../runtime/EngineContext';

let fontMetrics: FontMetrics | undefined;

export function getFontMetrics(files: FileAccess): FontMetrics {
  fontMetrics ??= JSON.parse(
    new TextDecoder().decode(readAllBytes(files.openAsset(FONT_METRICS_ASSET_NAME))),
  ) as FontMetrics;
  return fontMetrics;
}
