/**
 * Returns the horizontal overflows, and the controls that lack a label or are under 44 dp. It runs inside the page, so
 * it can use no outer variable.
 */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  // A pressed control is briefly scaled down, and layout has fractional pixels.
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = 'input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox]';
  const faults: string[] = [];

  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const label = element.getAttribute('aria-label') ?? element.textContent?.slice(0, 40);

    if (element.matches(CONTROL_SELECTOR) && !element.matches('[aria-disabled=true]')) {
      if (!element.getAttribute('aria-label')) faults.push(`control "${label}" has no label`);
      if (Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE - TOLERANCE) {
        faults.push(`control "${label}" measures ${element.offsetWidth} × ${element.offsetHeight}`);
      }
    }

    const hasOwnText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const scrollsSideways =
      element.closest('[role=radiogroup]')?.computedStyleMap().get('overflow-x')?.toString() === 'auto';
    if (!hasOwnText || scrollsSideways) continue;
    const { left, right } = element.getBoundingClientRect();
    if (left < -TOLERANCE || right > window.innerWidth + TOLERANCE) faults.push(`text "${label}" overflows the window`);
  }

  if (document.documentElement.scrollWidth > window.innerWidth) faults.push('the page scrolls horizontally');
  return faults;
}
