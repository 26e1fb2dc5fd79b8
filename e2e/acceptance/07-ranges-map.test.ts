import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {applyTheme, chooseFields, chooseThemeType} from '../cartography/steps';
import {openApp} from '../support';

test('5 quantile classes on pop give a legend of 5 classes with about 20% each', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['parcels']});

  await chooseThemeType(app, 'ranges');
  await chooseFields(app, ['pop']);
  await app.tap('Quantile');
  await applyTheme(app);

  const rows = app.page.getByRole('group', {name: 'parcels: pop'}).getByRole('listitem');
  await app.waitFor(rows.getByText(/%/).last());
  const percentages = (await rows.allTextContents()).map(text => Number(/(\d+)%/.exec(text)?.[1]));
  expect(percentages.map(percentage => Math.abs(percentage - 20) <= 2)).toEqual([
    true,
    true,
    true,
    true,
    true,
  ]);
});
