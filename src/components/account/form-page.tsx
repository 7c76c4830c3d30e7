import type { Account } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import type { ComponentType } from "react";
import { Loaded } from "@/components/ui/loaded";
import { Page } from "@/components/ui/page";
import { useUser } from "@/hooks/use-user";
import { showToast } from "@/lib/toast";

export interface AccountFormProps {
  account: Account;
  /** Says that the change was made, and closes the page. */
  onDone(text: string): void;
}

interface FormPageProps {
  title: string;
  form: ComponentType<AccountFormProps>;
}

/** A page that changes one thing about the account. */
export function FormPage({ title, form: AccountForm }: FormPageProps) {
  const navigation = useNavigation();
  const query = useUser();
  function finish(text: string) {
    showToast({ text });
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <Page title={title} back narrow>
      <Loaded query={query}>
        {(account) => <AccountForm account={account} onDone={finish} />}
      </Loaded>
    </Page>
  );
}
