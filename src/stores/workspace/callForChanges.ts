import type {CallOptions} from '../../bridge/EngineClient';
import {createStagedChange} from '../../model/changes/buildChanges';
import type {Change} from '../../model/changes/change';
import type {Method} from '../../model/protocol/method';
import type {WorkspaceContext} from '../context';
import {ReceivedEdits} from './ReceivedEdits';
import {workspaceStore, type ApplyOptions} from './workspaceStore';

export interface ChangeCall<Result> {
  result: Result;
  /** Applies, as one undo step, the changes that came as parts and then `resultChanges`. */
  applyChanges(resultChanges: Change[], options: ApplyOptions): Promise<void>;
}

/** Calls a method whose handler uses `sendLargeChanges`, and stages the parts as they arrive. */
export async function callForChanges<Params, Result>(
  context: WorkspaceContext,
  method: Method<Params, Result>,
  params: Params,
  options?: CallOptions,
): Promise<ChangeCall<Result>> {
  const received = new ReceivedEdits<Change>(context.repository.database);
  const dropStagedTables = () => received.dropStagedTables().catch(context.reportError);

  async function applyChanges(resultChanges: Change[], applyOptions: ApplyOptions): Promise<void> {
    received.commit();
    await received.waitUntilStaged();
    const partChanges = received.committed.map(change => {
      const table = received.stagedTables.get(change);
      return table && 'rowsJson' in change ? createStagedChange(change, table) : change;
    });
    await context
      .getState(workspaceStore)
      .applyChanges(partChanges.concat(resultChanges), applyOptions);
  }

  try {
    const onPart = (part: unknown) => received.add(part as Change);
    return {
      result: await context.engine.call(method, params, {...options, onPart}),
      applyChanges: (...parameters) => applyChanges(...parameters).finally(dropStagedTables),
    };
  } catch (error) {
    await dropStagedTables();
    throw error;
  }
}
