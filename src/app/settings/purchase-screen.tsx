import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import Heart from "lucide-react-native/icons/heart";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Page } from "@/components/ui/page";
import { PageIntro } from "@/components/ui/page-intro";
import { buySupport, purchases, restoreSupport } from "@/core/purchases";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-user";
import type { Product } from "@/lib/purchase-service";
import { queryClient } from "@/lib/query-client";

export function PurchaseScreen() {
  const { t } = useLingui();
  return (
    <Page title={t`Supporter`} back narrow>
      <Loaded query={useUser()}>
        {({ user, purchasesAvailable }) =>
          user.entitlement === "supporter" ? (
            <PageIntro
              icon={Heart}
              title={t`Thank you`}
              text={t`You are a supporter. Your account shows the badge on all your devices.`}
            />
          ) : (
            <>
              <PageIntro
                icon={Heart}
                title={t`Support Nested List Notes`}
                text={t`One payment gives your account a supporter badge. Every feature stays free.`}
              />
              {purchasesAvailable ? (
                <Offer />
              ) : (
                <Banner text={t`Purchases are not available on this server.`} />
              )}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

function Offer() {
  const product = useQuery(
    { queryKey: ["product"], queryFn: () => purchases.getProduct() },
    queryClient,
  );
  return <Loaded query={product}>{(found) => <OfferButtons {...found} />}</Loaded>;
}

function OfferButtons({ price, isTest }: Product) {
  const { t } = useLingui();
  const buy = useAction(buySupport);
  const restore = useAction(restoreSupport);
  return (
    <>
      {isTest ? <Banner text={t`This is a test purchase. It takes no money.`} /> : null}
      <View className="gap-2">
        <Button label={t`Buy for ${price}`} busy={buy.isPending} onPress={() => buy.mutate()} />
        <Button
          variant="quiet"
          label={t`Restore purchase`}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      </View>
    </>
  );
}
