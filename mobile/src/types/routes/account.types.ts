export type AccountParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  /** Renews an expired Firebase session while local work stays open. */
  RenewSession: undefined;
};
