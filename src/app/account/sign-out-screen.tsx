import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/page";
import { PageIntro } from "@/components/ui/page-intro";
import { sendUnsent } from "@/core/account-content";
import { currentAccount } from "@/core/open-account";
import { signOut } from "@/core/session";
import { exportOutline } from "@/core/transfer";
import { useAction } from "@/hooks/use-action";
import { useSyncStatus } from "@/hooks/use-sync-status";

export function SignOutScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const unsent = useSyncStatus((status) => status.waiting + status.setAside) ?? 0;
  const leave = useAction(() => signOut(currentAccount().session));
  const sendThenLeave = useAction(async () => {
    const { session } = currentAccount();
    // Someone who went back while it was sending has chosen to stay.
    if ((await sendUnsent()) && navigation.isFocused()) await signOut(session);
  });
  const save = useAction(() => exportOutline());
  const stay = () => navigation.goBack();

  return (
    <Page title={t`Sign out`} back narrow>
      {sendThenLeave.isSuccess && unsent > 0 ? (
        <>
          <PageIntro
            icon={CloudOff}
            destructive
            title={plural(unsent, {
              one: "# change would be lost",
              other: "# changes would be lost",
            })}
            text={t`Not everything on this device has reached the server. Stay signed in to keep your work and send it later.`}
          />
          <View className="gap-3">
            <Button label={t`Stay signed in`} onPress={stay} />
            <Button
              variant="secondary"
              icon={Download}
              label={t`Export the outline`}
              busy={save.isPending}
              onPress={() => save.mutate()}
            />
            <Button
              variant="destructive"
              label={t`Sign out anyway`}
              busy={leave.isPending}
              onPress={() => leave.mutate()}
            />
          </View>
        </>
      ) : (
        <>
          <PageIntro
            icon={LogOut}
            title={t`Sign out of this device?`}
            text={t`Your outline, reminders and widgets are removed from this device. Your content stays in your account, and comes back when you sign in.`}
          />
          <View className="gap-3">
            <Button
              label={t`Sign out`}
              busy={sendThenLeave.isPending}
              onPress={() => sendThenLeave.mutate()}
            />
            <Button variant="secondary" label={t`Stay signed in`} onPress={stay} />
          </View>
        </>
      )}
    </Page>
  );
}
