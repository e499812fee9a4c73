export type AccountRoutes = {
  /** Returns to the previous screen once the user is signed in. */
  SignIn: undefined;
  Account: undefined;
};
