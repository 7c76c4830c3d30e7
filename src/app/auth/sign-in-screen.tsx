import { useLingui } from "@lingui/react/macro";
import ListTree from "lucide-react-native/icons/list-tree";
import { useState } from "react";
import { View } from "react-native";
import { CredentialsForm } from "@/components/account/credentials-form";
import { EndedNotice } from "@/components/account/ended-notice";
import { ProviderButtons } from "@/components/account/provider-buttons";
import { ServerOption } from "@/components/account/server-option";
import { Icon } from "@/components/ui/icon";
import { Page } from "@/components/ui/page";
import { Text } from "@/components/ui/text";
import { readEndedSession } from "@/core/session";
import { destinationOf } from "@/lib/paths";
import { parseServerUrl } from "@/lib/server-address";
import { trail } from "@/lib/trail";
import { useSignIn } from "@/stores/sign-in-store";

/** Sign-in stands in for whichever address was opened. /delete-account must explain itself here. */
function leadsToDeletion(): boolean {
  return destinationOf(trail.current().path)?.screen === "DeleteAccount";
}

export function SignInScreen() {
  const { t } = useLingui();
  const [ended] = useState(readEndedSession);
  const [isDeleting] = useState(() => !ended && leadsToDeletion());
  const [serverUrl, setServerUrl] = useState(() => parseServerUrl(useSignIn.getState().server));
  return (
    <Page narrow>
      <View className="items-center gap-2 pt-10 pb-2">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-xl bg-primary">
          <Icon icon={ListTree} size={32} color="primary-foreground" />
        </View>
        <Text role="heading" aria-level={1} variant="title" className="text-center">
          {isDeleting ? t`Delete your account` : t`Nested List Notes`}
        </Text>
        <Text tone="muted" className="text-center">
          {isDeleting
            ? t`Sign in to delete your Nested List Notes account with all of its content. The next step says what will go.`
            : t`Notes, tasks and projects in one outline, on all your devices.`}
        </Text>
      </View>
      {ended ? <EndedNotice ended={ended} /> : null}
      <CredentialsForm email={ended?.account?.email ?? ""} offersSignUp={!isDeleting} />
      <ProviderButtons serverUrl={serverUrl} />
      <ServerOption onChosen={setServerUrl} />
    </Page>
  );
}
