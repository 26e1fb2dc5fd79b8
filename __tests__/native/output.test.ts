import {fs, htmlToPdf, share} from './libraryMocks';
import {PDF_TIMEOUT_MS, pdfExporter} from '../../src/native/pdfExporter';
import {shareSheet} from '../../src/native/shareSheet';

describe('PDF exporter', () => {
  const options = {html: '<p>a</p>', widthPoints: 595, heightPoints: 841, path: 'report.pdf'};

  beforeEach(() => {
    htmlToPdf.generatePDF.mockResolvedValue({filePath: '/caches/x.pdf', numberOfPages: '1'});
  });
  afterEach(() => jest.useRealTimers());

  test('prints on a white page without padding', async () => {
    await pdfExporter.printToFile(options);
    expect(htmlToPdf.generatePDF).toHaveBeenCalledWith({
      html: '<p>a</p>',
      width: 595,
      height: 841,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });

  test('moves the result into the data directory', async () => {
    await pdfExporter.printToFile(options);
    expect(fs.moveFile).toHaveBeenCalledWith('/caches/x.pdf', '/documents/report.pdf');
  });

  test('returns the page count as a number', async () => {
    expect(await pdfExporter.printToFile(options)).toEqual({pageCount: 1});
  });

  test('starts a conversion only after the previous one has timed out', async () => {
    jest.useFakeTimers();
    htmlToPdf.generatePDF.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([
      pdfExporter.printToFile(options),
      pdfExporter.printToFile(options),
    ]);
    await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS - 1);
    expect(htmlToPdf.generatePDF).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('share sheet', () => {
  test('shares a cached copy and does not fail on cancellation', async () => {
    await shareSheet.shareFile({
      path: 'x.pdf',
      fileName: 'My map.pdf',
      mimeType: 'application/pdf',
    });
    expect(share.open).toHaveBeenCalledWith({
      url: 'file:///caches/outgoing/My%20map.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('keeps a file name with slashes inside the cache directory', async () => {
    await shareSheet.shareFile({path: 'x.pdf', fileName: '../a.pdf', mimeType: 'application/pdf'});
    expect(fs.copyFile).toHaveBeenCalledWith('/documents/x.pdf', '/caches/outgoing/.._a.pdf');
  });
});
