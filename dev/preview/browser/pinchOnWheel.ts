const FINGER_IDS = [1001, 1002];
const START_DISTANCE = 80;
const ZOOM_PER_WHEEL_PIXEL = 0.003;
const RELEASE_DELAY_MS = 150;

interface Pinch {
  target: Element;
  x: number;
  y: number;
  distance: number;
  releaseTimer?: ReturnType<typeof setTimeout>;
}

function dispatchFingers(type: string, {target, x, y, distance}: Pinch): void {
  FINGER_IDS.forEach((pointerId, index) => {
    const clientX = x + (index - 0.5) * distance;
    const buttons = type === 'pointerup' ? 0 : 1;
    const options = {pointerId, pointerType: 'touch', clientX, clientY: y, buttons, bubbles: true};
    target.dispatchEvent(new PointerEvent(type, options));
  });
}

/** The browser refuses to capture a pointer that it did not create. */
function ignoreCaptureOfFingers(): void {
  for (const methodName of ['setPointerCapture', 'releasePointerCapture'] as const) {
    const method = Element.prototype[methodName];
    Element.prototype[methodName] = function (pointerId) {
      if (!FINGER_IDS.includes(pointerId)) {
        method.call(this, pointerId);
      }
    };
  }
}

function isGestureSurface(element: Element | null): boolean {
  if (!element) {
    return false;
  }
  const {overflowY, touchAction} = getComputedStyle(element);
  const isScrollable = ['auto', 'scroll'].includes(overflowY);
  return !isScrollable && (touchAction === 'none' || isGestureSurface(element.parentElement));
}

/** Turns the mouse wheel over a gesture surface into a two-finger pinch, which a mouse lacks. */
export function pinchOnWheel(): void {
  let pinch: Pinch | null = null;
  ignoreCaptureOfFingers();

  function handleWheel(event: WheelEvent) {
    const target = event.target as Element;
    if (!pinch && !isGestureSurface(target)) {
      return;
    }
    event.preventDefault();
    if (!pinch) {
      pinch = {target, x: event.clientX, y: event.clientY, distance: START_DISTANCE};
      dispatchFingers('pointerdown', pinch);
      // The gesture discards the movement that activates it.
      for (const distance of [START_DISTANCE + 1, START_DISTANCE * 2, START_DISTANCE * 2 + 1]) {
        pinch.distance = distance;
        dispatchFingers('pointermove', pinch);
      }
    }
    const activePinch = pinch;
    activePinch.distance *= Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    dispatchFingers('pointermove', activePinch);
    clearTimeout(activePinch.releaseTimer);
    activePinch.releaseTimer = setTimeout(() => {
      dispatchFingers('pointerup', activePinch);
      pinch = null;
    }, RELEASE_DELAY_MS);
  }

  window.addEventListener('wheel', handleWheel, {passive: false});
}
