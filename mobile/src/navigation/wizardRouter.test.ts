import { createWizardRouter } from './wizardRouter';

const pushingRouter = {
  getStateForAction: ({ routes }, { name }) => ({
    stale: false,
    routes: [...routes, { name }],
    index: routes.length,
  }),
};

test.each([
  ['Alignment', ['Home', 'Commissioning', 'Troubleshooting'], ['Home', 'Alignment']],
  ['Report', ['Home', 'Report', 'Connect', 'Troubleshooting'], ['Home', 'Report']],
  ['Alignment', ['Home', 'Troubleshooting'], ['Home', 'Troubleshooting', 'Alignment']],
  ['Guide', ['Home', 'Mount'], ['Home', 'Mount', 'Guide']],
])('opening %s above %j gives %j', (name, routeNames, expectedNames) => {
  const routes = routeNames.map((routeName) => ({ name: routeName }));
  const state = createWizardRouter(pushingRouter).getStateForAction({ routes }, { name });
  expect(state.routes.map((route) => route.name)).toEqual(expectedNames);
  expect(state.index).toBe(expectedNames.length - 1);
});
