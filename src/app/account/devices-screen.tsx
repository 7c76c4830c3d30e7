import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { DeviceRow } from "@/components/account/device-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Page } from "@/components/ui/page";
import { devicesQuery, signOutDevices } from "@/core/account-calls";
import { failureText } from "@/core/failure-text";
import { useAction } from "@/hooks/use-action";
import { queryClient } from "@/lib/query-client";

export function DevicesScreen() {
  const { t } = useLingui();
  const query = useQuery(devicesQuery, queryClient);
  const signOutOthers = useAction(() => signOutDevices(), t`The other devices are signed out`);
  const rows = (current: boolean) =>
    query.data
      ?.filter((device) => device.current === current)
      .map((device) => <DeviceRow key={device.id} device={device} />);
  return (
    <Page title={t`Devices`} back>
      {query.isRefetchError ? <Banner text={failureText(query.error)} /> : null}
      <Loaded query={query}>
        {(devices) => (
          <>
            <Card
              label={t`This device`}
              note={devices.length > 1 ? undefined : t`No other device is signed in.`}
            >
              {rows(true)}
            </Card>
            {devices.length > 1 ? (
              <>
                <Card
                  label={t`Other devices`}
                  note={t`A device that you sign out clears its copy of your content when it next reaches the server.`}
                >
                  {rows(false)}
                </Card>
                <Button
                  variant="secondary"
                  label={t`Sign out all other devices`}
                  busy={signOutOthers.isPending}
                  onPress={() => signOutOthers.mutate()}
                />
              </>
            ) : null}
          </>
        )}
      </Loaded>
    </Page>
  );
}
