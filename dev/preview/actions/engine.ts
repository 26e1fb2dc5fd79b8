import type {Engine} from '../../../src/bridge/EngineClient';
import {AppError} from '../../../src/model/errors/AppError';
import type {AppContext} from '../../../src/stores/context';
import {defineAction} from '../defineAction';
import {stall} from './stalling';

function interceptMethod(
  {engineClient}: AppContext,
  methodName: string,
  replacement: Engine['call'],
): void {
  const call = engineClient.call.bind(engineClient);
  engineClient.call = (method, ...rest) =>
    method.name === methodName ? replacement(method, ...rest) : call(method, ...rest);
}

/** Makes every later call of an engine method report progress and never settle. */
export const stallEngineMethod = defineAction('stallEngineMethod', (context, methodName: string) =>
  interceptMethod(context, methodName, (_method, _params, options) => stall(options)),
);

/** Makes every later call of an engine method reject with the code `engineStopped`. */
export const failEngineMethod = defineAction('failEngineMethod', (context, methodName: string) =>
  interceptMethod(context, methodName, () =>
    Promise.reject(new AppError('engineStopped', `simulated failure: method=${methodName}`)),
  ),
);
