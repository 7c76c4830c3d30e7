import { useLingui } from "@lingui/react/macro";
import { finishResetSchema, resetSchema } from "@nested-list-notes/sync/account-api";
import { useState } from "react";
import { CodeStep } from "@/components/account/code-step";
import { EmailField } from "@/components/account/email-field";
import { PasswordField } from "@/components/account/password-field";
import { SubmitButton } from "@/components/account/submit-button";
import { Page } from "@/components/ui/page";
import { Text } from "@/components/ui/text";
import { requestReset, signInBy } from "@/core/sign-in";
import { useForm } from "@/hooks/use-form";
import { useSignIn } from "@/stores/sign-in-store";

function AddressStep({ onSent }: { onSent(email: string): void }) {
  const { t } = useLingui();
  const form = useForm({ email: useSignIn((state) => state.email) });
  const submit = () =>
    form.submit(resetSchema, ({ email }) => requestReset(email).then(() => onSent(email)));
  return (
    <>
      <Text tone="muted">{t`Enter your account's address to get a code for choosing a new password.`}</Text>
      <EmailField
        label={t`E-mail`}
        returnKeyType="send"
        onSubmitEditing={submit}
        {...form.field("email")}
      />
      <SubmitButton form={form} label={t`Send code`} onPress={submit} />
    </>
  );
}

function PasswordStep({ email }: { email: string }) {
  const { t } = useLingui();
  const form = useForm({ email });
  const submit = () => form.submit(finishResetSchema, (body) => signInBy("reset/finish", body));
  return (
    <>
      <CodeStep
        form={form}
        email={email}
        mayBeUnknown
        sendAgain={() => requestReset(email)}
        onSubmit={submit}
      />
      <PasswordField
        label={t`New password`}
        isNew
        onSubmitEditing={submit}
        {...form.field("newPassword")}
      />
      <SubmitButton form={form} label={t`Set password`} onPress={submit} />
      <Text variant="small" tone="muted">{t`Your other devices will be signed out.`}</Text>
    </>
  );
}

export function ResetPasswordScreen() {
  const { t } = useLingui();
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Page title={t`Reset password`} back narrow>
      {sentTo ? <PasswordStep email={sentTo} /> : <AddressStep onSent={setSentTo} />}
    </Page>
  );
}
