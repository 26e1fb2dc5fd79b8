import {isPoorFix} from '../../src/stores/editing/locationStore';

const NOW = 1_000_000;
const GOOD_FIX = {longitude: 38.75, latitude: 55.1, accuracyMeters: 4, timestamp: NOW - 2000};

test('a fresh and precise fix is good', () => {
  expect(isPoorFix(GOOD_FIX, NOW)).toBe(false);
});

test('an imprecise fix is poor', () => {
  expect(isPoorFix({...GOOD_FIX, accuracyMeters: 25}, NOW)).toBe(true);
});

test('an old fix is poor', () => {
  expect(isPoorFix({...GOOD_FIX, timestamp: NOW - 120_000}, NOW)).toBe(true);
});
