import type {PreviewNote} from './preview/server/renderPages';

export interface StandInServer {
  /** Addresses and credentials, which the preview lists beside the phone frame. */
  notes: PreviewNote[];
  close(): Promise<void>;
}

/** The stand-ins for online sources that `npm run dev` starts. They must allow CORS. */
export const STAND_IN_SERVER_STARTERS: (() => Promise<StandInServer>)[] = [];
