import { useLingui } from "@lingui/react/macro";
import type { SignedInDevice } from "@nested-list-notes/sync/account-api";
import Globe from "lucide-react-native/icons/globe";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import { Button } from "@/components/ui/button";
import { CardRow } from "@/components/ui/card-row";
import { signOutDevices } from "@/core/account-calls";
import { useAction } from "@/hooks/use-action";
import { formatAs } from "@/lib/date-format";

const ICONS = { ios: Smartphone, android: Smartphone, web: Globe, other: Monitor };

export function DeviceRow({ device }: { device: SignedInDevice }) {
  const { t } = useLingui();
  const name = device.name || t`Unnamed device`;
  const platform = { ios: t`iOS`, android: t`Android`, web: t`Web`, other: t`Other` }[
    device.platform
  ];
  const lastUse = formatAs("dayAndTime", device.lastUsedAt);
  const signOut = useAction(() => signOutDevices(device.id), t`${name} is signed out`);
  return (
    <CardRow
      icon={ICONS[device.platform]}
      label={name}
      detail={device.current ? t`${platform} · In use now` : t`${platform} · Last used ${lastUse}`}
      value={
        device.current ? null : (
          <Button
            variant="quiet"
            label={t`Sign out`}
            aria-label={t`Sign out ${name}`}
            className="-mx-2 px-2"
            busy={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        )
      }
    />
  );
}
