const MAX_BASE_NAME_LENGTH = 80;

/** Turns a user's name into a base name that every file system accepts. */
export function getSafeBaseName(name: string): string {
  const characters = Array.from(name, character =>
    character < ' ' || '<>:"/\\|?*%#'.includes(character) ? '_' : character,
  );
  return (
    characters
      .slice(0, MAX_BASE_NAME_LENGTH)
      .join('')
      .replace(/^[\s.]+|[\s.]+$/g, '') || 'export'
  );
}
