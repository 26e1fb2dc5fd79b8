import {AppError, createCancellation, getErrorMessage} from '../../model/errors/AppError';
import {buildReportHtml} from '../../model/protocol/reports';
import {
  convertBoxToDp,
  MM_PER_INCH,
  POINTS_PER_INCH,
  PRINT_PIXEL_RATIO,
} from '../../model/reports/pageDrawing';
import {getPageBox, type Report} from '../../model/reports/report';
import {getSafeBaseName} from '../../model/safeFileName';
import {withTemporaryDirectory} from '../../storage/temporaryDirectory';
import type {WorkspaceContext} from '../context';
import {deliverFile, type Destination} from '../export/deliverFile';
import {drawFrame} from './drawFrame';

interface ExportOptions {
  destination: Destination;
  /** Asked before printing when something would be missing from the page; false cancels. */
  confirmProblems(problems: string[]): Promise<boolean>;
  signal?: AbortSignal;
}

/** Rounds down to a tenth: iOS adds a blank page when the paper is larger than the standard one. */
function convertToPoints(millimeters: number): number {
  const hundredths = Math.round((millimeters / MM_PER_INCH) * POINTS_PER_INCH * 100);
  return Math.floor(hundredths / 10) / 10;
}

async function printPage(
  {services}: WorkspaceContext,
  report: Report,
  html: string,
  path: string,
): Promise<void> {
  const {width, height} = getPageBox(report);
  const size = {widthPoints: convertToPoints(width), heightPoints: convertToPoints(height)};
  const {pageCount} = await services.pdf.printToFile({html, path, ...size}).catch(error => {
    throw new AppError('reportPrintFailed', `printing failed: ${getErrorMessage(error)}`);
  });
  if (pageCount !== 1) {
    throw new AppError('reportPrintFailed', `expected one page: pageCount=${pageCount}`);
  }
}

/**
 * Prints the report as a one-page PDF and shares or saves it. Resolves to false if the user
 * declines.
 */
export async function exportReport(
  context: WorkspaceContext,
  report: Report,
  {destination, confirmProblems, signal = context.closeSignal}: ExportOptions,
): Promise<boolean> {
  const target = {medium: 'print', pixelRatio: PRINT_PIXEL_RATIO, signal} as const;
  const results = await Promise.all(
    report.frames.map(frame => drawFrame(context, frame, report.frames, target)),
  );
  const problems = [...new Set(results.flatMap(result => result.problems))];
  if (problems.length > 0 && !(await confirmProblems(problems))) {
    return false;
  }
  const page = {
    title: report.name,
    size: convertBoxToDp(getPageBox(report)),
    frames: results.map(result => result.drawing),
  };
  const html = await context.engine.call(buildReportHtml, page, {signal});
  return withTemporaryDirectory(context.services.files, async directory => {
    const path = `${directory}/report.pdf`;
    await printPage(context, report, html, path);
    if (signal.aborted) {
      throw createCancellation();
    }
    const fileName = `${getSafeBaseName(report.name)}.pdf`;
    return deliverFile(context.services, destination, {
      path,
      fileName,
      mimeType: 'application/pdf',
    });
  });
}
