import type {AppDriver} from '../e2e/support/AppDriver';

type ScreenName =
  | 'workspaces'
  | 'map'
  | 'layers'
  | 'open-data'
  | 'connection'
  | 'style'
  | 'labels'
  | 'table'
  | 'sql'
  | 'analysis'
  | 'thematic'
  | 'projections'
  | 'reports'
  | 'scripts'
  | 'settings';

/** Saves the screen as `<name>.png`, where `name` is `<screen>-<state>`, once it is at rest. */
export type CaptureScreen = (name: `${ScreenName}-${string}`) => Promise<void>;

/** Starts on a new installation and may capture any number of states. */
export type ScreenshotScenario = (app: AppDriver, capture: CaptureScreen) => Promise<void>;

/** What each file of `dev/screenshots` exports as `scenarios`, by name. */
export type ScreenshotScenarios = Record<string, ScreenshotScenario>;
