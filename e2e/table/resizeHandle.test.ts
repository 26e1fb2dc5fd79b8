import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp} from '../support';

test('dragging the edge of the resize handle that overlaps the map enlarges the table', async () => {
  const app = await openApp();
  const handleLabel = app.getTranslator('table')('resize');
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await app.tap('Table');
  await app.waitFor('24 rows');
  const {x, y, width} = await app.getBounds(handleLabel);
  const start = {x: x + width / 2, y: y + 4};

  await app.touch.drag([start, {...start, y: start.y - 100}]);

  expect((await app.getBounds(handleLabel)).y).toBeLessThan(y - 50);
});
