import {MAX_ROWS_JSON_LENGTH} from '../../model/changes/buildChanges';
import type {Change} from '../../model/changes/change';
import {getRowsLength} from '../../model/changes/changeSql';
import type {EngineContext} from './EngineContext';

/** Returns `result` as it is when its changes are small. Otherwise sends each one as a part. */
export function sendLargeChanges<Result extends {changes: Change[]}>(
  context: EngineContext,
  result: Result,
): Result {
  if (getRowsLength(result.changes) <= MAX_ROWS_JSON_LENGTH) {
    return result;
  }
  result.changes.forEach(change => context.sendPart(change));
  return {...result, changes: []};
}
