import { useLingui } from "@lingui/react/macro";
import { type Account, PROVIDER_NAMES, providerSchema } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { formatAs } from "@/lib/date-format";

const PROVIDER_SCREENS = { apple: "AppleSignIn", google: "GoogleSignIn" } as const;

export function ContactCard({ account: { user } }: { account: Account }) {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  return (
    <Card
      label={t`Contact`}
      note={
        user.emailVerified
          ? undefined
          : t`A verified address is your way back in if you forget your password.`
      }
    >
      <CardRow
        icon={UserRound}
        label={t`Name`}
        value={user.displayName ?? t`Not set`}
        onPress={() => navigate("DisplayName")}
      />
      <CardRow
        icon={Mail}
        label={user.emailVerified ? t`E-mail · Verified` : t`E-mail · Not verified`}
        detail={user.email}
        onPress={() => navigate("ChangeEmail")}
      />
      {user.emailVerified ? null : (
        <CardRow
          icon={BadgeCheck}
          label={t`Verify your address`}
          onPress={() => navigate("VerifyEmail")}
        />
      )}
      <CardRow
        icon={CalendarDays}
        label={t`Member since`}
        value={formatAs("dayInYear", user.createdAt)}
      />
    </Card>
  );
}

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
