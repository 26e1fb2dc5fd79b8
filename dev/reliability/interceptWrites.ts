import type {NodeServices} from '../node/createNodeServices';

const FILE_WRITE_METHODS = [
  'makeDirectory',
  'writeText',
  'writeBase64',
  'appendBase64',
  'move',
  'copy',
  'remove',
  'copyPickedFile',
] as const;

const WRITE_STATEMENT_PATTERN =
  /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|ATTACH|COMMIT)/;

/** Calls `beforeWrite` ahead of every file and database write. If it throws, the write fails. */
export function interceptWrites(
  {files, database}: NodeServices,
  beforeWrite: (description: string) => void,
): void {
  for (const method of FILE_WRITE_METHODS) {
    const write = files[method] as (...parameters: unknown[]) => Promise<void>;
    files[method] = async (...parameters: unknown[]) => {
      beforeWrite(method);
      return write(...parameters);
    };
  }
  const {open} = database;
  database.open = async path => {
    const connection = await open(path);
    return {
      close: () => connection.close(),
      async execute(sql, parameters) {
        if (WRITE_STATEMENT_PATTERN.test(sql)) {
          beforeWrite(sql.trim().split('\n')[0]);
        }
        return connection.execute(sql, parameters);
      },
    };
  };
}
