import { getName, isScrollView, queryActiveElements } from './elements';

const MIN_TARGET_SIZE_PX = 48;
const MIN_SCROLL_VIEW_FRACTION = 0.25;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = `input, textarea, ${CONTROL_ROLES.map((role) => `[role="${role}"]`)}`;

function* auditControl(control: HTMLElement) {
  const name = getName(control);
  const { offsetWidth, offsetHeight } = control;
  if (name === '') {
    yield `Control without a name: ${control.role ?? control.localName}`;
  }
  if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE_PX) {
    yield `Target of ${offsetWidth} × ${offsetHeight}: "${name}"`;
  }
}

/** Fixed headers and footers grow with the text, and can leave no room for the content. */
function* auditScrollView({ clientHeight, scrollHeight }: HTMLElement) {
  if (clientHeight < Math.min(scrollHeight, innerHeight * MIN_SCROLL_VIEW_FRACTION)) {
    yield `Scroll view only ${clientHeight} high`;
  }
}

export function auditControls(): string[] {
  const scrollViews = queryActiveElements('div').filter(isScrollView);
  return [
    ...queryActiveElements(CONTROL_SELECTOR).flatMap((control) => [...auditControl(control)]),
    ...scrollViews.flatMap((scrollView) => [...auditScrollView(scrollView)]),
  ];
}
