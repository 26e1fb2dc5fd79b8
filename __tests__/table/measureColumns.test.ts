import {measureColumns} from '../../src/components/table/grid/layoutColumns';

const COLUMNS = [
  {title: 'id', type: 'int' as const},
  {title: 'name', type: 'char' as const},
];
const firstPageContents = measureColumns(COLUMNS, [{id: 1, values: [1, 'Ока']}], null);

test('a numeric column widens for a longer number on a later page', () => {
  const [idContent] = measureColumns(
    COLUMNS,
    [{id: 2, values: [777777, 'Ока']}],
    firstPageContents,
  );

  expect(idContent.textWidth).toBeCloseTo(6 * firstPageContents[0].textWidth);
});

test('longer text on a later page moves no column', () => {
  const contents = measureColumns(
    COLUMNS,
    [{id: 2, values: [2, 'Москва-река']}],
    firstPageContents,
  );

  expect(contents).toBe(firstPageContents);
});
