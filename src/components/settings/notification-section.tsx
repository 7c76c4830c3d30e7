import { useLingui } from "@lingui/react/macro";
import Bell from "lucide-react-native/icons/bell";
import { Linking, Platform, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { requestPermission } from "@/core/reminder-permission";
import { useGlances } from "@/stores/glance-store";

export function NotificationSection() {
  const { t } = useLingui();
  const permission = useGlances((state) => state.permission) ?? "undecided";
  const isWeb = Platform.OS === "web";
  const openSettings = isWeb ? undefined : () => Linking.openSettings();
  const { value, onPress } = {
    undecided: { value: t`Turn on`, onPress: requestPermission },
    granted: { value: t`On`, onPress: openSettings },
    denied: { value: t`Blocked`, onPress: openSettings },
    unavailable: { value: t`Not in this browser`, onPress: undefined },
  }[permission];
  const note = isWeb
    ? t`A task with a due time reminds you at that time, while this page is open.`
    : t`A task with a due time reminds you at that time.`;
  const blocked = isWeb
    ? t`Notifications are blocked, so reminders won't show. Dates still work. Allow notifications in your browser's settings for this site.`
    : t`Notifications are blocked, so reminders won't show. Dates still work. Tap Reminders to allow them.`;

  return (
    <View className="gap-2">
      <Card label={t`Notifications`} note={permission === "denied" ? undefined : note}>
        <CardRow icon={Bell} label={t`Reminders`} value={value} onPress={onPress} />
      </Card>
      {permission === "denied" ? <Banner text={blocked} /> : null}
    </View>
  );
}
