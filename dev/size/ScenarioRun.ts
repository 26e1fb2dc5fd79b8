import type {HeadlessApp} from '../headless';
import type {WebViewBrowser} from '../headless/WebViewBrowser';

export interface ScenarioRun {
  app: HeadlessApp<WebViewBrowser>;
  /** Holds the files of `generate.py`. */
  dataDirectory: string;
  /** Reports the time and the peak memory of `run`. */
  measureStep(name: string, run: () => Promise<unknown>): Promise<void>;
}
