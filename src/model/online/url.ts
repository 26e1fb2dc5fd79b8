/** React Native's `URL` is an approximation, so addresses are taken apart here. */
const URL_PATTERN = /^(https?):\/\/([^/?#\s\\]+)((?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;
const HOST_PATTERN = /^(?:\[[\da-f:.]+\]|[^:[\]]+)(?::\d{1,5})?$/i;
const DEFAULT_PORTS: Record<string, string> = {http: ':80', https: ':443'};

export type UrlProblem = 'urlInvalid' | 'urlHasCredentials';

/** Credentials are refused because an address is stored in the database. */
export function findUrlProblem(url: string): UrlProblem | null {
  const host = URL_PATTERN.exec(url)?.[2] ?? '';
  if (host.includes('@')) {
    return 'urlHasCredentials';
  }
  return HOST_PATTERN.test(host) ? null : 'urlInvalid';
}

function parseUrl(url: string) {
  const [, scheme = '', host = '', path = '', query = ''] = URL_PATTERN.exec(url) ?? [];
  return {scheme: scheme.toLowerCase(), host: host.toLowerCase(), path, query};
}

/** Returns the host and port. Messages show only this, since a path or query may hold a key. */
export function getHost(url: string): string {
  return parseUrl(url).host;
}

export function getOrigin(url: string): string {
  const {scheme, host} = parseUrl(url);
  return `${scheme}://${host.replace(new RegExp(`${DEFAULT_PORTS[scheme]}$`), '')}`;
}

function getParameterName(pair: string): string {
  return pair.split('=')[0].toUpperCase();
}

/** `name` is in upper case and matches in any case. The value is not decoded. */
export function getParameter(url: string, name: string): string | null {
  const pair = parseUrl(url)
    .query.split('&')
    .find(candidate => getParameterName(candidate) === name);
  return pair?.slice(name.length + 1) ?? null;
}

export type UrlParameters = Record<string, string | number | null>;

/** Replaces the query parameters of these upper-case names and keeps the others. Null removes one. */
export function setParameters(url: string, parameters: UrlParameters): string {
  const {scheme, host, path, query} = parseUrl(url);
  const keptPairs = query
    .split('&')
    .filter(pair => pair !== '' && !(getParameterName(pair) in parameters));
  const newPairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return `${scheme}://${host}${path}?${[...keptPairs, ...newPairs].join('&')}`;
}

export function appendPath(url: string, segment: string): string {
  const {scheme, host, path, query} = parseUrl(url);
  return `${scheme}://${host}${path.replace(/\/+$/, '')}/${segment}${query && `?${query}`}`;
}
