export interface Tolerance {
  relative?: number;
  absolute?: number;
}

/** The tolerances of the corpus README. A value passes when it meets either bound. */
export const TOLERANCES = {
  coordinate: {relative: 1e-9, absolute: 1e-7},
  measure: {relative: 1e-6, absolute: 1e-12},
  curve: {relative: 0.01},
} satisfies Record<string, Tolerance>;

/** `expected.json` spells non-finite numbers as strings. */
export type ExpectedNumber = number | 'NaN' | 'Infinity' | '-Infinity';

export function isClose(actual: number, expected: ExpectedNumber, tolerance: Tolerance): boolean {
  const value = Number(expected);
  const limit = Math.max((tolerance.relative ?? 0) * Math.abs(value), tolerance.absolute ?? 0);
  return Object.is(actual, value) || (Number.isFinite(value) && Math.abs(actual - value) <= limit);
}

/** Collects the differences of one case. A case without any has passed. */
export class Mismatches {
  readonly messages: string[] = [];

  add(label: string, actual: unknown, expected: unknown): void {
    this.messages.push(
      `${label}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    );
  }

  checkEqual(label: string, actual: unknown, expected: unknown): void {
    if (JSON.stringify(actual) !== JSON.stringify(expected)) {
      this.add(label, actual, expected);
    }
  }

  checkClose(label: string, actual: number, expected: ExpectedNumber, tolerance: Tolerance): void {
    if (!isClose(actual, expected, tolerance)) {
      this.add(label, actual, expected);
    }
  }

  checkAllClose(
    label: string,
    actual: readonly number[] | null,
    expected: readonly ExpectedNumber[] | null,
    tolerance: Tolerance,
  ): void {
    const isMatch =
      actual && expected
        ? actual.length === expected.length &&
          actual.every((value, index) => isClose(value, expected[index], tolerance))
        : actual === expected;
    if (!isMatch) {
      this.add(label, actual, expected);
    }
  }
}
