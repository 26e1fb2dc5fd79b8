const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Removes digit group spaces and replaces the decimal comma and the typographic minus. */
export function normalizeNumberText(text: string): string {
  return text.replace(/\s/g, '').replace(',', '.').replace('−', '-');
}

/** Parses a typed number such as `1,5`, `1.5` or `12 000`. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeNumberText(text);
  const value = Number(normalized);
  return DECIMAL_PATTERN.test(normalized) && Number.isFinite(value) ? value : null;
}
