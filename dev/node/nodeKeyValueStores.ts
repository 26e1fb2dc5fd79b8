import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import type {SecretStore, SettingsStorage} from '../../src/services/device';

function readOptionalFile(filePath: string): string | null {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

function replaceFile(filePath: string, text: string): void {
  mkdirSync(dirname(filePath), {recursive: true});
  writeFileSync(`${filePath}.new`, text, {mode: 0o600});
  renameSync(`${filePath}.new`, filePath);
}

export function createNodeSettingsStorage(filePath: string, locale: string): SettingsStorage {
  return {
    read: async () => readOptionalFile(filePath),
    write: async json => replaceFile(filePath, json),
    getSystemLocale: () => locale,
  };
}

/** Keeps secrets in a plain JSON file, in place of the keychain. */
export function createNodeSecretStore(filePath: string): SecretStore {
  const readSecrets = () => new Map<string, string>(JSON.parse(readOptionalFile(filePath) ?? '[]'));

  function updateSecrets(update: (secrets: Map<string, string>) => void): void {
    const secrets = readSecrets();
    update(secrets);
    replaceFile(filePath, JSON.stringify([...secrets]));
  }

  return {
    get: async secretRef => readSecrets().get(secretRef) ?? null,
    set: async (secretRef, secret) => updateSecrets(secrets => secrets.set(secretRef, secret)),
    remove: async secretRef => updateSecrets(secrets => secrets.delete(secretRef)),
  };
}
