import { useLingui } from "@lingui/react/macro";
import { type Account, PROVIDER_NAMES, providerSchema } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";

const PROVIDER_SCREENS = { apple: "AppleSignIn", google: "GoogleSignIn" } as const;

export function SignInCard({ account }: { account: Account }) {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  return (
    <Card label={t`Signing in`}>
      <CardRow
        icon={KeyRound}
        label={t`Password`}
        value={account.hasPassword ? t`Change` : t`Not set`}
        onPress={() => navigate("ChangePassword")}
      />
      {providerSchema.options.map((provider) => {
        const identity = account.identities.find((linked) => linked.provider === provider);
        if (!identity && !account.providers.includes(provider)) return null;
        return (
          <CardRow
            key={provider}
            icon={Link}
            label={PROVIDER_NAMES[provider]}
            detail={identity?.email ?? undefined}
            value={identity ? t`Linked` : t`Not linked`}
            onPress={() => navigate(PROVIDER_SCREENS[provider])}
          />
        );
      })}
      <CardRow icon={MonitorSmartphone} label={t`Devices`} onPress={() => navigate("Devices")} />
    </Card>
  );
}
