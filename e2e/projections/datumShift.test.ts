import {importQueuedFiles, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {withTemporaryFile} from '../shell/steps';
import {openApp} from '../support';

const PULKOVO_MIF = `Version 300
CoordSys Earth Projection 8, 1001, "m", 39, 0, 1, 7500000, 0
Columns 0
Data
Point 7484000 6108000
`;

test('Properties shows the shift in use for MapInfo datum 1001', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await withTemporaryFile('marks.mif', PULKOVO_MIF, filePath => {
    app.queueFiles([filePath]);
    return app.run(importQueuedFiles);
  });

  await app.tap('Layers');
  await app.tap('Actions: marks');
  await app.tap('Properties');

  await app.waitFor(/with a datum shift/);
  // EPSG:5044, which all layers on Pulkovo 1942 share.
  await app.waitFor(/ΔX 23\.57, ΔY -140\.95, ΔZ -79\.8 m/);
});
