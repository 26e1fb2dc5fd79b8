import type {ChangedIds} from '../model/changes/change';
import type {SqlStatement} from '../model/changes/changeSql';
import {BITS_PER_WORD, MAX_UNPACKED_ID_COUNT} from '../model/featureIds';
import type {SqlExecutor} from './Database';

/** Shifting a 64-bit integer left and back by this much makes it a signed word. */
const SIGN_SHIFT = 64 - BITS_PER_WORD;

/** The `words` of an `IdBitset` of the table `changed`. The zeros stand in for words without ids. */
const WORDS_QUERY = `
  WITH RECURSIVE word_range(word_index) AS (
    SELECT max(id) / ${BITS_PER_WORD} FROM changed
    UNION ALL SELECT word_index - 1 FROM word_range WHERE word_index > 0
  ), bits(word_index, mask) AS (
    SELECT word_index, 0 FROM word_range
    UNION ALL SELECT id / ${BITS_PER_WORD}, 1 << (id % ${BITS_PER_WORD}) FROM changed
  )
  SELECT json_group_array(word) FROM (
    SELECT sum(mask) << ${SIGN_SHIFT} >> ${SIGN_SHIFT} AS word
    FROM bits GROUP BY word_index ORDER BY word_index
  )`;

/** `packIds` within SQLite, for the distinct ids that `ids` selects: the app gets no long list. */
export async function selectChangedIds(sql: SqlExecutor, ids: SqlStatement): Promise<ChangedIds> {
  const [changedIds] = await sql.execute<ChangedIds>(
    `WITH changed(id) AS (${ids.sql})
     SELECT count(*) AS idCount, iif(
       count(*) > ${MAX_UNPACKED_ID_COUNT} AND count(*) > max(id) / ${BITS_PER_WORD} + 1,
       json_object('count', count(*), 'words', json((${WORDS_QUERY}))),
       json_group_array(id)
     ) AS idsJson FROM changed`,
    ids.parameters,
  );
  return changedIds;
}
