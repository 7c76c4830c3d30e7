import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { proofSchema } from "@nested-list-notes/sync/account-api";
import Download from "lucide-react-native/icons/download";
import ListTree from "lucide-react-native/icons/list-tree";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { ProofField, useProofForm } from "@/components/account/proof-field";
import { SubmitButton } from "@/components/account/submit-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { PageIntro } from "@/components/ui/page-intro";
import { deleteAccount } from "@/core/account-calls";
import { downloadAccount } from "@/core/account-content";
import { useAction } from "@/hooks/use-action";
import { useContentSummary } from "@/hooks/use-content-summary";

function DeleteForm({ account }: AccountFormProps) {
  const { t } = useLingui();
  const form = useProofForm(account);
  const { items } = useContentSummary();
  const download = useAction(downloadAccount);
  const submit = () => form.submit(proofSchema, deleteAccount);
  return (
    <>
      <PageIntro
        icon={UserRoundX}
        destructive
        title={t`Delete your account?`}
        text={t`This can't be undone.`}
      />
      <Card label={t`What will go`}>
        <CardRow
          icon={ListTree}
          label={plural(items, { one: "# item", other: "# items" })}
          detail={t`With tags, saved searches and deleted items`}
        />
        <CardRow
          icon={UserRound}
          label={account.user.email}
          detail={t`With your name and ways of signing in`}
        />
        <CardRow
          icon={MonitorSmartphone}
          label={t`The copy on each device`}
          detail={t`When it next reaches the server`}
        />
      </Card>
      <Button
        variant="secondary"
        icon={Download}
        label={t`Download my data`}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
      <ProofField account={account} form={form} onSubmit={submit} />
      <SubmitButton
        form={form}
        variant="destructive"
        label={t`Delete my account`}
        onPress={submit}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useLingui();
  return <FormPage title={t`Delete account`} form={DeleteForm} />;
}
