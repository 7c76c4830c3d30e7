import { useLingui } from "@lingui/react/macro";
import { codeSchema } from "@nested-list-notes/sync/account-api";
import { CodeStep } from "@/components/account/code-step";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { SubmitButton } from "@/components/account/submit-button";
import { Text } from "@/components/ui/text";
import { callAccount, changeAccount } from "@/core/account-calls";
import { useForm } from "@/hooks/use-form";

const sendCode = () => callAccount("POST", "/account/verify/send", {});

function VerifyForm({ account, onDone }: AccountFormProps) {
  const { t } = useLingui();
  const form = useForm();
  const submit = () =>
    form.submit(codeSchema, async (body) => {
      await changeAccount("POST", "/account/verify", body);
      onDone(t`Address verified`);
    });
  return (
    <>
      <CodeStep form={form} email={account.user.email} sendAgain={sendCode} onSubmit={submit} />
      <SubmitButton form={form} label={t`Verify`} onPress={submit} />
      <Text variant="small" tone="muted">
        {t`The first code is sent when you create the account. A code lasts 10 minutes, so send again if it is older or never came.`}
      </Text>
    </>
  );
}

export function VerifyEmailScreen() {
  const { t } = useLingui();
  return <FormPage title={t`Verify your address`} form={VerifyForm} />;
}
