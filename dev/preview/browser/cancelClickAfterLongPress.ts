const LONG_PRESS_MS = 450;

/** Chromium clicks where a finger lifts, even on a sheet that the long press has just opened. */
export function cancelClickAfterLongPress(): void {
  let startTime = 0;

  function recordStart(event: TouchEvent) {
    startTime = event.timeStamp;
  }

  function cancelClick(event: TouchEvent) {
    const {clientX, clientY} = event.changedTouches[0];
    const isCovered = document.elementFromPoint(clientX, clientY) !== event.target;
    if (event.cancelable && isCovered && event.timeStamp - startTime >= LONG_PRESS_MS) {
      event.preventDefault();
    }
  }

  window.addEventListener('touchstart', recordStart, {capture: true});
  window.addEventListener('touchend', cancelClick, {capture: true, passive: false});
}
