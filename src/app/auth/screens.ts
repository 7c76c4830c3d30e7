import { ResetPasswordScreen } from "./reset-password-screen";
import { SignInScreen } from "./sign-in-screen";

export const authScreens = { SignIn: SignInScreen, ResetPassword: ResetPasswordScreen };
