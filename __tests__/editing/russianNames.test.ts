import {rankRussianNames} from '../../scripts/gazetteer/russianNames';

test('an established Russian name ranks above a spelling nearer to the Latin one', () => {
  expect(rankRussianNames(['Парис', 'Париз', 'Париж'], 'Paris')[0]).toBe('Париж');
});
