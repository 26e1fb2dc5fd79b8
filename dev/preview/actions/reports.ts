import {reportStore} from '../../../src/stores/reports/reportStore';
import {defineAction} from '../defineAction';

/** Returns the frames of the workspace's first report, bottom first. */
export const getReportFrames = defineAction(
  'getReportFrames',
  context => context.getState(reportStore).reports?.[0].frames ?? [],
);
