import { useLingui } from "@lingui/react/macro";
import type { Account } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Mail from "lucide-react-native/icons/mail";
import UserRound from "lucide-react-native/icons/user-round";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { formatAs } from "@/lib/date-format";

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
