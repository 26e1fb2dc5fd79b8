/** Names of layers and fields are compared without regard to letter case, as in SQL. */
export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns `name`, or `name_2`, `name_3`, ... when it is taken. */
export function getUniqueName(name: string, takenNames: string[]): string {
  const foldedNames = new Set(takenNames.map(takenName => takenName.toLowerCase()));
  let candidate = name;
  for (let suffix = 2; foldedNames.has(candidate.toLowerCase()); suffix++) {
    candidate = `${name}_${suffix}`;
  }
  return candidate;
}
