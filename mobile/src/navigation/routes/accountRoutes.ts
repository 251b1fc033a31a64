import { CreateAccountScreen } from '../../screens/account/CreateAccountScreen';
import { RenewSessionScreen } from '../../screens/account/RenewSessionScreen';
import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { AccountParams } from '../../types/routes/account.types';

export const signedOutRoutes: RouteGroup<Omit<AccountParams, 'RenewSession'>> = {
  screens: {
    SignIn: SignInScreen,
    CreateAccount: CreateAccountScreen,
    ResetPassword: ResetPasswordScreen,
  },
};

export const sessionRoutes: RouteGroup<Pick<AccountParams, 'RenewSession' | 'ResetPassword'>> = {
  screens: { RenewSession: RenewSessionScreen, ResetPassword: ResetPasswordScreen },
};
