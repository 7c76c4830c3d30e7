import { AccountScreen } from "./account-screen";
import { ChangeEmailScreen } from "./change-email-screen";
import { ChangePasswordScreen } from "./change-password-screen";
import { DeleteAccountScreen } from "./delete-account-screen";
import { DevicesScreen } from "./devices-screen";
import { DisplayNameScreen } from "./display-name-screen";
import { AppleScreen, GoogleScreen } from "./provider-screens";
import { RecentlyDeletedScreen } from "./recently-deleted-screen";
import { SignOutScreen } from "./sign-out-screen";
import { VerifyEmailScreen } from "./verify-email-screen";

export const accountScreens = {
  Account: AccountScreen,
  DisplayName: DisplayNameScreen,
  VerifyEmail: VerifyEmailScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  AppleSignIn: AppleScreen,
  GoogleSignIn: GoogleScreen,
  Devices: DevicesScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  SignOut: SignOutScreen,
  DeleteAccount: DeleteAccountScreen,
};
