import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-user";
import { useSession } from "@/stores/session-store";

export function AccountCard() {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const user = useUser().data?.user;
  const email = useSession((state) => state.session?.email ?? "");
  const name = user?.displayName;
  const [initial = ""] = name ?? email;
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={t`Account, ${email}`}
        onPress={() => navigate("Account")}
        className="flex-row items-center gap-3 p-3.5 hover:bg-muted active:bg-muted"
      >
        <View className="h-12 w-12 items-center justify-center rounded-full bg-accent-soft">
          <Text tone="accent" allowFontScaling={false} className="font-semibold text-xl">
            {initial.toUpperCase()}
          </Text>
        </View>
        <View className="min-w-0 flex-1">
          <Text variant="heading" numberOfLines={1}>
            {name ?? t`Your account`}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {email}
          </Text>
          {user?.emailVerified === false ? (
            <Text variant="small" tone="accent">{t`Address not verified`}</Text>
          ) : null}
        </View>
        {user?.entitlement === "supporter" ? (
          <View className="rounded-full bg-accent-soft px-2.5 py-1">
            <Text variant="caption" tone="accent" className="font-semibold">{t`Supporter`}</Text>
          </View>
        ) : null}
        <Icon icon={ChevronRight} size={16} />
      </Pressable>
    </Card>
  );
}
