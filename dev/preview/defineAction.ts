import type {AppContext} from '../../src/stores/context';

/** A function that runs inside the app page. Its parameters and result must be plain data. */
export interface PreviewAction<Parameters, Result> {
  name: string;
  run(context: AppContext, parameters: Parameters): Result | Promise<Result>;
}

const actionsByName = new Map<string, PreviewAction<unknown, unknown>>();

/** Defines an action for `app.run`. Only files in `actions/` are bundled into the app page. */
export function defineAction<Parameters = void, Result = void>(
  name: string,
  run: PreviewAction<Parameters, Result>['run'],
): PreviewAction<Parameters, Result> {
  if (actionsByName.has(name)) {
    throw new Error(`Preview action "${name}" is defined twice`);
  }
  const action = {name, run};
  actionsByName.set(name, action);
  return action;
}

export function getAction(name: string): PreviewAction<unknown, unknown> {
  const action = actionsByName.get(name);
  if (!action) {
    throw new Error(`Preview action "${name}" is not defined in dev/preview/actions`);
  }
  return action;
}
