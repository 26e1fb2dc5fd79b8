import {fromByteArray} from 'base64-js';
import type {AttributeValue} from '../model/feature';
import {appendPath} from '../model/online/url';
import {describeRows, readRows, type RowsDescription} from '../model/protocol/online';
import type {HttpRequest} from './http';
import type {ServiceClient} from './ServiceClient';

export const TEST_QUERY = 'SELECT 1';

/** A REST SQL endpoint: `POST {url}/query` with `{sql}` answers `{columns, rows}`. */
export class SqlEndpoint {
  private readonly url: string;
  private readonly authorization: string | undefined;

  constructor(
    private readonly client: ServiceClient,
    {url, user, secret}: {url: string; user: string; secret: string},
  ) {
    this.url = appendPath(url, 'query');
    // The `auth` option of axios throws for a Cyrillic user name.
    const credentials = fromByteArray(new TextEncoder().encode(`${user}:${secret}`));
    this.authorization = user || secret ? `Basic ${credentials}` : undefined;
  }

  createRequest(sql: string, signal?: AbortSignal): HttpRequest {
    return {url: this.url, body: {sql}, authorization: this.authorization, signal};
  }

  /** For small results, such as those of catalog queries. */
  queryRows(sql: string, signal?: AbortSignal): Promise<AttributeValue[][]> {
    const {client} = this;
    return client.readReply(this.createRequest(sql, signal), file =>
      client.engine.call(readRows, file),
    );
  }

  describeQuery(sql: string, signal?: AbortSignal): Promise<RowsDescription> {
    const {client} = this;
    return client.readReply(this.createRequest(sql, signal), file =>
      client.engine.call(describeRows, file),
    );
  }
}
