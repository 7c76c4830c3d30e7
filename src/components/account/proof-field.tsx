import { useLingui } from "@lingui/react/macro";
import type { Account } from "@nested-list-notes/sync/account-api";
import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { callAccount } from "@/core/account-calls";
import { useAction } from "@/hooks/use-action";
import { type Form, useForm } from "@/hooks/use-form";
import { CodeStep } from "./code-step";
import { PasswordField } from "./password-field";

const sendCode = () => callAccount("POST", "/account/confirm/send", {});

/** A form with a `ProofField`. The password starts as empty text, so that leaving it out is a fault. */
export function useProofForm(account: Account): Form {
  return useForm(account.hasPassword ? { password: "" } : {});
}

interface ProofFieldProps {
  account: Account;
  form: Form;
  label?: string;
  onSubmit(): void;
}

/** Confirms a sensitive step with the password, or with a mailed code where there is none. */
export function ProofField({ account, form, label, onSubmit }: ProofFieldProps) {
  const { t } = useLingui();
  const send = useAction(sendCode);
  const { email } = account.user;
  if (account.hasPassword) {
    return (
      <PasswordField
        label={label ?? t`Password`}
        {...form.field("password")}
        onSubmitEditing={onSubmit}
      />
    );
  }
  if (send.isSuccess) {
    return <CodeStep form={form} email={email} sendAgain={sendCode} onSubmit={onSubmit} />;
  }
  return (
    <View className="gap-3">
      <Text tone="muted">{t`Your account has no password, so confirm with a code sent to ${email}.`}</Text>
      <Button
        variant="secondary"
        icon={Mail}
        label={t`Send code`}
        busy={send.isPending}
        onPress={() => send.mutate()}
      />
    </View>
  );
}
