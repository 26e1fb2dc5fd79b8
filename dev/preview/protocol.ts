import {fromByteArray, toByteArray} from 'base64-js';
import type {AppContext} from '../../src/stores/context';
import type {SimulatedLocation, SimulatedNetwork} from '../simulatedDevice';

export interface PreviewSession {
  /** Absolute path of the data directory, for `FileSystem.getAbsolutePath`. */
  dataDirectory: string;
  locale: string;
  /** True when a person answers the pickers; false when a test queues their answers. */
  isInteractive: boolean;
}

export interface RemoteCall {
  method: string;
  parameters: unknown[];
}

export type RemoteResponse = {result: unknown} | {error: string};

/** What the app page offers to the dev controls and to the e2e driver, as `window.preview`. */
export interface PreviewHandle {
  network: SimulatedNetwork;
  location: SimulatedLocation;
  keyboard: {setVisible(isVisible: boolean): void};
  getContext(): Promise<AppContext>;
  /** Mounts the root component anew in the same runtime, as Android does for a new activity. */
  remountApp(): Promise<void>;
  runAction(name: string, parameters: unknown): Promise<unknown>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

type TaggedValue = {$type: 'bytes' | 'number'; text: string} | {$type: 'undefined' | 'unsupported'};

function tagValue(_key: string, value: unknown): unknown {
  if (value === undefined) {
    return {$type: 'undefined'};
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    return {$type: 'number', text: String(value)};
  }
  if (value instanceof ArrayBuffer) {
    return {$type: 'bytes', text: fromByteArray(new Uint8Array(value))};
  }
  return ArrayBuffer.isView(value) ? {$type: 'unsupported'} : value;
}

function untagValue(_key: string, value: unknown): unknown {
  const tagged = value as TaggedValue | null;
  switch (tagged?.$type) {
    case 'undefined':
      return undefined;
    case 'number':
      return Number(tagged.text);
    case 'bytes':
      return toByteArray(tagged.text).buffer;
    default:
      return value;
  }
}

/** JSON that also keeps `ArrayBuffer`, `undefined`, `NaN` and the infinities. */
export function encodeMessage(message: RemoteCall | RemoteResponse): string {
  return JSON.stringify(message, tagValue);
}

export function decodeMessage<Message extends RemoteCall | RemoteResponse>(json: string): Message {
  return JSON.parse(json, untagValue);
}
