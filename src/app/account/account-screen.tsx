import { useLingui } from "@lingui/react/macro";
import { ContactCard } from "@/components/account/contact-card";
import { ContentCard } from "@/components/account/content-card";
import { SignInCard } from "@/components/account/sign-in-card";
import { Banner } from "@/components/ui/banner";
import { Loaded } from "@/components/ui/loaded";
import { Page } from "@/components/ui/page";
import { useUser } from "@/hooks/use-user";

export function AccountScreen() {
  const { t } = useLingui();
  const query = useUser();
  return (
    <Page title={t`Account`} back>
      {query.isRefetchError ? (
        <Banner text={t`The server can't be reached. These details are from the last contact.`} />
      ) : null}
      <Loaded query={query}>
        {(account) => (
          <>
            <ContactCard account={account} />
            <SignInCard account={account} />
          </>
        )}
      </Loaded>
      <ContentCard />
    </Page>
  );
}
