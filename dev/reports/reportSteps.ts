import type {PageSetup, Report, ReportFrame} from '../../src/model/reports/report';
import type {WorkspaceContext} from '../../src/stores/context';
import {exportReport} from '../../src/stores/reports/exportReport';
import type {NodeShareSheet} from '../node/nodeOutput';

export const A4_PORTRAIT: PageSetup = {pageSize: 'A4', orientation: 'portrait'};

/** Returns `report` with `patch` applied to the properties of its map frames. */
export function changeMap(report: Report, patch: Partial<ReportFrame<'map'>['props']>): Report {
  const frames = report.frames.map(frame =>
    frame.type === 'map' ? {...frame, props: {...frame.props, ...patch}} : frame,
  );
  return {...report, frames};
}

/** Exports a report that must be complete, and returns the absolute path of the shared PDF. */
export async function sharePdf(context: WorkspaceContext, report: Report): Promise<string> {
  await exportReport(context, report, {
    destination: 'share',
    confirmProblems: problems =>
      Promise.reject(new Error(`incomplete page: ${problems.join('; ')}`)),
  });
  return (context.services.share as NodeShareSheet).sharedFiles.at(-1)!.absolutePath;
}
