export type SignInRouteParams = { SignIn: undefined; SignInCode: { email: string } };
