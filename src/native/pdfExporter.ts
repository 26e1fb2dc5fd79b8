import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {startActiveTimeout} from '../model/activeTime';
import type {PdfExporter} from '../services/output';
import {fileSystem} from './fileSystem';

/** Android gives up after 30 s by itself; iOS never reports a failure. */
export const PDF_TIMEOUT_MS = 45_000;

type PrintOptions = Parameters<PdfExporter['printToFile']>[0];

function rejectAfterTimeout<Result>(conversion: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = startActiveTimeout(
      () => reject(new Error(`PDF conversion exceeded ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
    conversion.then(resolve, reject).finally(cancelTimeout);
  });
}

async function convertHtml({html, widthPoints, heightPoints, path}: PrintOptions) {
  const {filePath, numberOfPages} = await rejectAfterTimeout(
    generatePDF({
      html,
      width: widthPoints,
      height: heightPoints,
      // iOS defaults to a beige page with 10 pt of padding and no backgrounds.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  await fileSystem.remove(path);
  await RNFS.moveFile(filePath, fileSystem.getAbsolutePath(path));
  // It is a string at run time.
  return {pageCount: Number(numberOfPages)};
}

let lastConversion: Promise<unknown> = Promise.resolve();

export const pdfExporter: PdfExporter = {
  printToFile(options) {
    // The library handles one conversion at a time.
    const conversion = Promise.allSettled([lastConversion]).then(() => convertHtml(options));
    lastConversion = conversion;
    return conversion;
  },
};
