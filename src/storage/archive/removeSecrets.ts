const SECRET_PROPERTY = /^(secret|secretRef|password)$/;
const URL_CREDENTIALS = /(https?:\/\/)[^/?#\s]*@/gi;
const SECRET_PARAMETER =
  /([?&](?:pass|sig|[\w-]*(?:key|token|secret|password|passwd|pwd|signature|auth))=)[^&#\s]*/gi;

const ADDRESS_PROPERTY = /^(url|template)$/;
const URL_PATH = /^(https?:\/\/[^/?#]*)([^?#]*)/i;
const NAMED_PATH_KEY = /(\/(?:api[_-]?|access[_-]?)?(?:key|token)[/=])[^/{]+/gi;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
/** A percent escape is matched by itself, so that its digits do not join the text after it. */
const LONG_TOKEN = /%[\da-f]{2}|[a-z\d]{20,}/gi;
const WORD = /[A-Z]?[a-z]+|[A-Z]+|\d+/g;
/** The words and numbers of a name such as `Orthophoto2021North` are longer than a key's. */
const MIN_MEAN_WORD_LENGTH = 4;
const REMOVED_KEY = 'REMOVED';

function isRandomToken(token: string): boolean {
  const wordCount = token.match(WORD)?.length ?? 0;
  return !token.startsWith('%') && token.length < wordCount * MIN_MEAN_WORD_LENGTH;
}

function removePathKeys(address: string): string {
  return address.replace(URL_PATH, (_, origin: string, path: string) => {
    const safePath = path
      .replace(NAMED_PATH_KEY, `$1${REMOVED_KEY}`)
      .replace(UUID, REMOVED_KEY)
      .replace(LONG_TOKEN, token => (isRandomToken(token) ? REMOVED_KEY : token));
    return origin + safePath;
  });
}

/** Returns `json` without secret properties, and without the passwords and keys in its addresses. */
export function removeSecrets(json: string): string {
  return JSON.stringify(JSON.parse(json), (property, value) => {
    if (SECRET_PROPERTY.test(property) && typeof value === 'string') {
      return null;
    }
    if (typeof value !== 'string' || !/https?:\/\//i.test(value)) {
      return value;
    }
    const text = value.replace(URL_CREDENTIALS, '$1').replace(SECRET_PARAMETER, '$1');
    return ADDRESS_PROPERTY.test(property) ? removePathKeys(text) : text;
  });
}
