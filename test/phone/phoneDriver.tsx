import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native/pure';
import Constants from 'expo-constants';
import { AppRegistry, Modal, StyleSheet } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

/** Runs mobile/index.ts with `buildSettings`, and renders the component that it registers. */
export function launchShippedEntry(buildSettings) {
  Constants.expoConfig.extra = buildSettings;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../mobile/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  // The app polls and saves in the background, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<RootComponent />);
}

/** A Modal is its own window on a phone, but in the test tree it is inside the screen it hides. */
function findInTopWindow(runQuery) {
  return waitFor(() => {
    const modal = screen.UNSAFE_queryByType(Modal);
    configure({ defaultIncludeHiddenElements: Boolean(modal) });
    try {
      return runQuery(modal ? within(modal) : screen);
    } finally {
      configure({ defaultIncludeHiddenElements: false });
    }
  });
}

function isBlockingTouches({ props, parent }) {
  const pointerEvents = props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents;
  const isBlocking = ['none', 'box-only'].includes(pointerEvents);
  return isBlocking || (parent !== null && isBlockingTouches(parent));
}

/** Waits until the control is enabled and receives touches. */
export async function pressControl(name, role = 'button') {
  const control = await findInTopWindow((queries) => {
    const [element] = queries.getAllByRole(role, { name, disabled: false });
    expect(isBlockingTouches(element)).toBe(false);
    return element;
  });
  fireEvent.press(control);
}

export async function fillField(label, text) {
  fireEvent.changeText(await findInTopWindow((queries) => queries.getByLabelText(label)), text);
}

export function findHeading(name) {
  return screen.findAllByRole('heading', { name });
}

/** The `navigation` prop of the bottom screen of the stack. */
function getNavigation() {
  return screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route)[0].props
    .navigation;
}

export async function openRoute(routeName, params) {
  await act(async () => getNavigation().push(routeName, params));
}

export async function returnToFirstScreen() {
  await act(async () => getNavigation().popToTop());
}

/** The test renderer measures nothing, and charts draw only once they have a size. */
export async function emitLayoutEvents(container) {
  const layout = { x: 0, y: 0, width: 358, height: 358 };
  const views = container.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => {
    views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} }));
  });
}
