import {AppError} from '../../src/model/errors/AppError';
import {FrameScheduler, PUBLISH_DELAY_MS} from '../../src/stores/map/FrameScheduler';
import {VIEWPORT} from './renderFixture';

let frameSets;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  frameSets = [];
  scheduler = new FrameScheduler(frameSet => frameSets.push(frameSet));
});

afterEach(() => jest.useRealTimers());

/** A source whose requests the test answers. */
function createSource(id, queue = 'view') {
  const requests = [];
  const renderFrame = request =>
    new Promise((resolve, reject) => requests.push({...request, resolve, reject}));
  const resolveRequest = async index => {
    requests[index].resolve({items: [id]});
    await jest.advanceTimersByTimeAsync(0);
  };
  return {
    id,
    dependencies: [],
    opacity: 1,
    queue,
    group: '',
    render: renderFrame,
    requests,
    answer: resolveRequest,
  };
}

const panTo = centerX => ({...VIEWPORT, centerX});
const getShownItems = () => frameSets.at(-1).frames.flatMap(frame => frame.displayList.items);

test('views that are overtaken while a frame is being drawn are never requested', async () => {
  const source = createSource('parcels');
  [1, 2, 3].forEach(centerX => scheduler.update([source], panTo(centerX)));

  await source.answer(0);

  expect(source.requests.map(request => request.viewport.centerX)).toEqual([1, 3]);
});

test('a stale request outside the engine is aborted', () => {
  const source = createSource('wms', null);

  [1, 2].forEach(centerX => scheduler.update([source], panTo(centerX)));

  expect(source.requests.map(request => request.signal.aborted)).toEqual([true, false]);
});

test('a layer is shown while another still hangs', async () => {
  const [wms, parcels] = [createSource('wms', null), createSource('parcels')];
  scheduler.update([wms, parcels], VIEWPORT);

  await parcels.answer(0);

  expect(getShownItems()).toEqual(['parcels']);
  expect(frameSets.at(-1).isComplete).toBe(false);
});

test('after a pan, a slow layer keeps its earlier frame beside the new frames of the others', async () => {
  const [wms, parcels] = [createSource('wms', null), createSource('parcels')];
  scheduler.update([wms, parcels], panTo(1));
  await Promise.all([wms.answer(0), parcels.answer(0)]);
  scheduler.update([wms, parcels], panTo(2));

  await parcels.answer(1);
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

  expect(frameSets.at(-1).frames.map(frame => frame.viewport.centerX)).toEqual([1, 2]);
});

test('an error belongs to its layer alone', async () => {
  const [broken, parcels] = [createSource('broken'), createSource('parcels')];
  scheduler.update([broken, parcels], VIEWPORT);

  broken.requests[0].reject(new AppError('engineStopped', 'stopped'));
  await parcels.answer(0);

  expect(Object.keys(frameSets.at(-1).errorsBySourceId)).toEqual(['broken']);
  expect(getShownItems()).toEqual(['parcels']);
});

test('a retry requests only the frames that failed', async () => {
  const [broken, parcels] = [createSource('broken'), createSource('parcels')];
  scheduler.update([broken, parcels], VIEWPORT);
  broken.requests[0].reject(new Error('failed'));
  await parcels.answer(0);

  scheduler.retry();

  expect([broken.requests.length, parcels.requests.length]).toEqual([2, 1]);
});

test('a change of opacity is shown without a new request', async () => {
  const source = createSource('parcels');
  scheduler.update([source], VIEWPORT);
  await source.answer(0);

  scheduler.update([{...source, opacity: 0.5}], VIEWPORT);

  expect(frameSets.at(-1).frames).toMatchObject([{opacity: 0.5}]);
  expect(source.requests).toHaveLength(1);
});

test('a changed dependency requests a new frame', async () => {
  const source = createSource('parcels');
  scheduler.update([source], VIEWPORT);
  await source.answer(0);

  scheduler.update([{...source, dependencies: ['new style']}], VIEWPORT);

  expect(source.requests).toHaveLength(2);
});
