import { RecentlyDeletedScreen } from "./recently-deleted-screen";

export const accountScreens = {
  Account: () => null,
  RecentlyDeleted: RecentlyDeletedScreen,
  SignOut: () => null,
  DeleteAccount: () => null,
};
