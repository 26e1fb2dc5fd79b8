import type {FrameDrawing} from '../reports/pageDrawing';
import type {Size} from '../viewport';
import {defineMethod} from './method';

export interface PageDrawing {
  title: string;
  /** In dp. */
  size: Size;
  /** Bottom first. */
  frames: FrameDrawing[];
}

/** Returns a static HTML document that prints as one page, with its fonts and images embedded. */
export const buildReportHtml = defineMethod<PageDrawing, string>('buildReportHtml', 'job');
