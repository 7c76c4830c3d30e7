import { useLingui } from "@lingui/react/macro";
import { profileSchema } from "@nested-list-notes/sync/account-api";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { SubmitButton } from "@/components/account/submit-button";
import { Field } from "@/components/ui/field";
import { changeAccount } from "@/core/account-calls";
import { useForm } from "@/hooks/use-form";

function NameForm({ account, onDone }: AccountFormProps) {
  const { t } = useLingui();
  const form = useForm({ displayName: account.user.displayName ?? "" });
  const submit = () =>
    form.submit(profileSchema, async (body) => {
      await changeAccount("PATCH", "/account", body);
      onDone(t`Name saved`);
    });
  return (
    <>
      <Field
        label={t`Display name`}
        hint={t`Shown in Settings and in mail to you. It may be left empty.`}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
        {...form.field("displayName")}
      />
      <SubmitButton form={form} label={t`Save`} onPress={submit} />
    </>
  );
}

export function DisplayNameScreen() {
  const { t } = useLingui();
  return <FormPage title={t`Name`} form={NameForm} />;
}
