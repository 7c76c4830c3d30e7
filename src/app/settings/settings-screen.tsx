import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Keyboard from "lucide-react-native/icons/keyboard";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { AccountCard } from "@/components/account/account-card";
import { NotificationSection } from "@/components/settings/notification-section";
import { ThemeSection } from "@/components/settings/theme-section";
import { TransferSection } from "@/components/settings/transfer-section";
import { WidgetPreview } from "@/components/settings/widget-preview";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Page } from "@/components/ui/page";
import { useUser } from "@/hooks/use-user";

export function SettingsScreen() {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const isSupporter = useUser().data?.user.entitlement === "supporter";
  return (
    <Page title={t`Settings`}>
      <AccountCard />
      <ThemeSection />
      <NotificationSection />
      <TransferSection />
      <WidgetPreview />
      <Card label={t`More`}>
        <CardRow
          icon={Keyboard}
          label={t`Keyboard shortcuts`}
          onPress={() => navigate("Shortcuts")}
        />
        <CardRow
          icon={Heart}
          label={isSupporter ? t`Supporter` : t`Become a supporter`}
          onPress={() => navigate("Purchase")}
        />
      </Card>
      <Card>
        <CardRow icon={LogOut} label={t`Sign out`} onPress={() => navigate("SignOut")} />
        <CardRow
          icon={UserRoundX}
          label={t`Delete account`}
          destructive
          onPress={() => navigate("DeleteAccount")}
        />
      </Card>
    </Page>
  );
}
