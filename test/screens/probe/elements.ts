/** Rounding of fractional layout positions. */
export const TOLERANCE_PX = 1.5;

export const TOAST_SELECTOR = '[role="status"]:not([aria-label])';

/** Rendered elements of the topmost screen, sheet or popup, icons included. */
export function queryActiveElements(selector: string): HTMLElement[] {
  return Array.from(document.body.querySelectorAll<HTMLElement>(selector)).filter(
    (element) =>
      element.checkVisibility() && !element.parentElement.closest('[aria-hidden="true"]'),
  );
}

export function isScrollView(element: Element): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
}

/** `element` and its ancestors that have a box, innermost first. */
export function listEnclosingElements(element: Element | null): Element[] {
  if (!element) {
    return [];
  }
  const ancestors = listEnclosingElements(element.parentElement);
  const { display, position } = getComputedStyle(element);
  if (position === 'fixed') {
    return [element];
  }
  return display === 'contents' ? ancestors : [element, ...ancestors];
}

/** Omits icons, which are characters of the private use area. */
export function getName(element: Element): string {
  return (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();
}

/** The height by which the window must grow to show all scrollable content. */
export function measureHiddenHeight(): number {
  const scrollViews = queryActiveElements('div').filter(isScrollView);
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}
