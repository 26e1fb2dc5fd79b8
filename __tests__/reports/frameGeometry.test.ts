import {dragBox, findFrameAt, MOVE_GRIP} from '../../src/model/reports/frameGeometry';
import {changePageSetup, getDefaultLayout} from '../../src/model/reports/pageLayout';
import {ORIENTATIONS, PAGE_SIZES, type Report} from '../../src/model/reports/report';

const OPTIONS = {page: {x: 0, y: 0, width: 210, height: 297}, neighbors: [], snapDistance: 2};
const BOX = {x: 50, y: 50, width: 20, height: 10};
const SETUPS = PAGE_SIZES.flatMap(pageSize =>
  ORIENTATIONS.map(orientation => ({pageSize, orientation})),
);

test('a moved frame snaps to the edge of a neighbor', () => {
  const neighbors = [{x: 81.5, y: 200, width: 60, height: 10}];

  const {box, guideX} = dragBox(BOX, MOVE_GRIP, [10, 0], {...OPTIONS, neighbors});

  expect([box.x, guideX]).toEqual([61.5, 81.5]);
});

test('a moved frame stays on the page', () => {
  expect(dragBox(BOX, MOVE_GRIP, [500, -500], OPTIONS).box).toEqual({...BOX, x: 190, y: 0});
});

test('an edge that is dragged past the opposite one leaves 5 mm', () => {
  const {box} = dragBox(BOX, {x: 'start', y: 'none'}, [100, 0], OPTIONS);

  expect(box).toEqual({...BOX, x: 65, width: 5});
});

test('the topmost of overlapping frames is found', () => {
  const top = {...BOX};

  expect(findFrameAt([BOX, top], [55, 55], 0)).toBe(top);
});

test.each(SETUPS)('default frames do not overlap on $pageSize $orientation', setup => {
  const boxes = Object.values(getDefaultLayout(setup));

  const overlapping = boxes.filter(first =>
    boxes.some(
      second =>
        first !== second &&
        first.x < second.x + second.width &&
        second.x < first.x + first.width &&
        first.y < second.y + second.height &&
        second.y < first.y + first.height,
    ),
  );

  expect(overlapping).toEqual([]);
});

test('a frame that spans the margins still does on another page', () => {
  const frame = {id: '', type: 'northArrow', props: {}, x: 12, y: 12, width: 186, height: 273};
  const report = {pageSize: 'A4', orientation: 'portrait', frames: [frame]} as Report;

  const {frames} = changePageSetup(report, {pageSize: 'A3', orientation: 'landscape'});

  expect(frames).toMatchObject([
    {x: 12, y: 12, width: expect.closeTo(396), height: expect.closeTo(273)},
  ]);
});
