import {getMapView, setMapView} from '../../dev/preview/actions/map';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {openApp, waitUntil} from '../support';

const CANVAS = 'Map canvas';
/** `touch.drag` sends this many moves between two points. */
const MOVES_PER_DRAG = 12;
const IDLE_DURATION_MS = 2000;

/** Counts the commits of React DOM in `window.commitCount`, through the hook of React DevTools. */
const COUNT_COMMITS_SCRIPT = `
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: renderer => renderer.rendererPackageName,
    onCommitFiberRoot: rendererName => (window.commitCount += rendererName === 'react-dom'),
  };`;

let app;
let center;
let initialView;

beforeAll(async () => {
  app = await openApp({device: 'phone', language: 'en'});
  await app.page.addInitScript(COUNT_COMMITS_SCRIPT);
  await app.restart();
  await app.run(openSampleWorkspace, {datasets: ['districts']});
  await app.waitFor(/^1:/);
  await app.waitForIdle();
  center = await app.getCenter(CANVAS);
  initialView = await app.run(getMapView);
});

beforeEach(async () => {
  // A view that is far away is shown at once, without an animation.
  await app.run(setMapView, {scale: initialView.scale * 100});
  await app.waitFor(/^1:\d,\d{3},\d{3}$/);
  const {centerX, centerY, scale} = initialView;
  await app.run(setMapView, {centerX, centerY, scale});
  await app.waitFor(/^1:\d+,\d{3}$/);
  await app.waitForIdle();
});

const getBelowCenter = distance => ({x: center.x, y: center.y + distance});

async function getPannedDistance() {
  return ((await app.run(getMapView)).centerY - initialView.centerY) / initialView.scale;
}

/** Resolves once the page has had no long task for longer than the map's delayed work waits. */
function waitForIdlePage() {
  return app.page.evaluate(`new Promise(resolve => {
    let timer = setTimeout(resolve, ${IDLE_DURATION_MS});
    new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, ${IDLE_DURATION_MS});
    }).observe({type: 'longtask'});
  })`);
}

test('a drag pans the map with the finger', async () => {
  await app.touch.drag([center, getBelowCenter(120)]);

  await waitUntil(async () => expect(Math.abs((await getPannedDistance()) - 115)).toBeLessThan(6));
});

test('spreading two fingers zooms in', async () => {
  await app.touch.pinch(center, 60, 300);

  await waitUntil(async () => {
    expect(initialView.scale / (await app.run(getMapView)).scale).toBeGreaterThan(2);
  });
});

test('a double tap zooms in twofold around the finger', async () => {
  // A late paint between the two taps would make them single ones.
  await waitForIdlePage();

  await app.touch.doubleTap(getBelowCenter(-100));

  await waitUntil(async () => {
    expect(initialView.scale / (await app.run(getMapView)).scale).toBeCloseTo(2);
    expect(Math.abs((await getPannedDistance()) - 50)).toBeLessThan(1);
  });
});

test('a drag runs no React render per frame', async () => {
  const points = [0, 100, 0, 100, 0].map(getBelowCenter);
  const countBefore = await app.page.evaluate('window.commitCount');

  await app.touch.drag(points);

  const commitCount = (await app.page.evaluate('window.commitCount')) - countBefore;
  expect(countBefore).toBeGreaterThan(0);
  expect(commitCount).toBeLessThan(((points.length - 1) * MOVES_PER_DRAG) / 2);
});
