import { useLingui } from "@lingui/react/macro";
import { changeEmailSchema, codeSchema } from "@nested-list-notes/sync/account-api";
import { useState } from "react";
import { CodeStep } from "@/components/account/code-step";
import { EmailField } from "@/components/account/email-field";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { ProofField, useProofForm } from "@/components/account/proof-field";
import { SubmitButton } from "@/components/account/submit-button";
import { Text } from "@/components/ui/text";
import { callAccount, changeAccount } from "@/core/account-calls";
import { useForm } from "@/hooks/use-form";

function ConfirmStep({ email, onDone }: { email: string } & Pick<AccountFormProps, "onDone">) {
  const { t } = useLingui();
  const form = useForm();
  const submit = () =>
    form.submit(codeSchema, async (body) => {
      await changeAccount("POST", "/account/email/finish", body);
      onDone(t`Address changed`);
    });
  return (
    <>
      <CodeStep
        form={form}
        email={email}
        sendAgain={() => callAccount("POST", "/account/email/send", {})}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={t`Change address`} onPress={submit} />
    </>
  );
}

function EmailForm({ account, onDone }: AccountFormProps) {
  const { t } = useLingui();
  const form = useProofForm(account);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { email } = account.user;
  const submit = () =>
    form.submit(changeEmailSchema, async (body) => {
      await callAccount("POST", "/account/email", body);
      setSentTo(body.email);
    });
  if (sentTo) return <ConfirmStep email={sentTo} onDone={onDone} />;
  return (
    <>
      <Text tone="muted">{t`Your address is ${email}. A code goes to the new address, and this one is told of the change.`}</Text>
      <EmailField label={t`New e-mail`} onSubmitEditing={submit} {...form.field("email")} />
      <ProofField account={account} form={form} onSubmit={submit} />
      <SubmitButton form={form} label={t`Continue`} onPress={submit} />
    </>
  );
}

export function ChangeEmailScreen() {
  const { t } = useLingui();
  return <FormPage title={t`Change e-mail`} form={EmailForm} />;
}
