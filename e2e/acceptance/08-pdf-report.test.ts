import {readFileSync} from 'node:fs';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {createReport, openReports} from '../reports/steps';
import {openApp, waitUntil} from '../support';

test('a report with map, legend and title opens in the share sheet as a one-page PDF', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {name: 'Town', datasets: ['districts', 'wells']});
  await openReports(app);
  await createReport(app);
  await app.waitFor('Frame: Legend');
  await app.waitFor('Frame: Title');

  await app.tap('Export PDF');

  const {sharedFiles} = app.services.share;
  await waitUntil(() =>
    expect(sharedFiles).toMatchObject([{fileName: 'Town.pdf', mimeType: 'application/pdf'}]),
  );
  const pdf = readFileSync(sharedFiles[0].absolutePath, 'latin1');
  expect(pdf.match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
});
