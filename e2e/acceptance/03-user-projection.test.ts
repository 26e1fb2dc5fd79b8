import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {fillNewProjection, LOCAL_GRID, openProjections, runLayerAction} from '../projections/steps';
import {showLayers} from '../shell/steps';
import {openApp} from '../support';

test('a new projection is listed, survives a restart and can be chosen for a layer', async () => {
  const app = await openApp();
  await openProjections(app);

  await fillNewProjection(app, 'Quarry grid', LOCAL_GRID);
  await app.tap('Add');
  await app.waitFor('Your projection');

  await app.restart();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await showLayers(app);
  await runLayerAction(app, 'wells', 'properties');
  await app.tap('Assign a projection');
  await app.tap('My projections');
  await app.tap('Quarry grid');
  await app.tap('Assign');

  await app.waitFor('Projection assigned');
  await app.pressBack();
  await app.waitFor(/SHP · Quarry grid/);
});
