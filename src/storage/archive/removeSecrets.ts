const SECRET_PROPERTY = /^(secret|secretRef|password)$/;
const URL_CREDENTIALS = /(https?:\/\/)[^/?#\s]*@/gi;
const SECRET_PARAMETER =
  /([?&](?:pass|sig|[\w-]*(?:key|token|secret|password|passwd|pwd|signature|auth))=)[^&#\s]*/gi;

/** Returns `json` without secret properties, and without the passwords and keys in its addresses. */
export function removeSecrets(json: string): string {
  return JSON.stringify(JSON.parse(json), (property, value) => {
    if (SECRET_PROPERTY.test(property) && typeof value === 'string') {
      return null;
    }
    return typeof value === 'string' && /https?:\/\//i.test(value)
      ? value.replace(URL_CREDENTIALS, '$1').replace(SECRET_PARAMETER, '$1')
      : value;
  });
}
