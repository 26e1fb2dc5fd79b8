import type {ExportWarning, ExportWarningCode} from '../../model/protocol/export';

export function warnIf(
  condition: boolean,
  code: ExportWarningCode,
  items?: string[],
): ExportWarning[] {
  return condition ? [{code, items}] : [];
}

/** Warns when there are any `items`. */
export function warnAbout(code: ExportWarningCode, items: string[]): ExportWarning[] {
  return warnIf(items.length > 0, code, items);
}
