import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { WIZARD_PAGES } from '../constants/wizard';

/** A wizard page that opens above another replaces it, together with the screens between them. */
function keepOneWizardPage<State extends NavigationState>(state: State): State {
  const isWizardRoute = ({ name }: { name: string }): boolean => name in WIZARD_PAGES;
  const firstIndex = state.routes.findIndex(isWizardRoute);
  const lastIndex = state.routes.findLastIndex(isWizardRoute);
  if (firstIndex === lastIndex) {
    return state;
  }
  const routes = [...state.routes.slice(0, firstIndex), ...state.routes.slice(lastIndex)];
  return { ...state, routes, index: routes.length - 1 };
}

/**
 * Any screen may open a job's page. A second mounted page would keep stale form values and save them
 * over newer ones, and Back would no longer leave the wizard.
 */
export function createWizardRouter<State extends NavigationState, Action extends NavigationAction>(
  stackRouter: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options);
      return nextState?.stale === false ? keepOneWizardPage(nextState) : nextState;
    },
  };
}
