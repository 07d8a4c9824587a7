/** gesture-handler marks its views with `touch-action: none`. A list inside one, as in a sheet, still scrolls. */
function isGestureArea(element: Element | null): boolean {
  if (!element) {
    return false;
  }
  const { touchAction, overflow } = getComputedStyle(element);
  return (
    touchAction === 'none' ||
    (!/auto|scroll/.test(overflow) && isGestureArea(element.parentElement))
  );
}

/**
 * Chromium starts a fling after a flick even where nothing scrolls, and takes
 * the next tap as stopping it, so that tap never becomes a click.
 */
export function preventBrowserFlings(): void {
  document.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && isGestureArea(event.target as Element)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
