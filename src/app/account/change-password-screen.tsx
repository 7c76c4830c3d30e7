import { useLingui } from "@lingui/react/macro";
import { changePasswordSchema } from "@nested-list-notes/sync/account-api";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { PasswordField } from "@/components/account/password-field";
import { ProofField, useProofForm } from "@/components/account/proof-field";
import { SubmitButton } from "@/components/account/submit-button";
import { Text } from "@/components/ui/text";
import { changeAccount } from "@/core/account-calls";

function PasswordForm({ account, onDone }: AccountFormProps) {
  const { t } = useLingui();
  const form = useProofForm(account);
  const submit = () =>
    form.submit(changePasswordSchema, async (body) => {
      await changeAccount("POST", "/account/password", body);
      onDone(t`Password saved`);
    });
  return (
    <>
      <ProofField account={account} form={form} label={t`Current password`} onSubmit={submit} />
      <PasswordField
        label={t`New password`}
        isNew
        onSubmitEditing={submit}
        {...form.field("newPassword")}
      />
      <SubmitButton form={form} label={t`Save`} onPress={submit} />
      <Text variant="small" tone="muted">{t`Your other devices will be signed out.`}</Text>
    </>
  );
}

export function ChangePasswordScreen() {
  const { t } = useLingui();
  return <FormPage title={t`Password`} form={PasswordForm} />;
}
