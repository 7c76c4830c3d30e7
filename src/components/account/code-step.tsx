import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { Form } from "@/hooks/use-form";
import { CodeField } from "./code-field";

interface CodeStepProps {
  form: Form;
  email: string;
  /** The server doesn't say whether the address has an account, so neither can this. */
  mayBeUnknown?: boolean;
  sendAgain(): Promise<unknown>;
  onSubmit(): void;
}

export function CodeStep({ form, email, mayBeUnknown, sendAgain, onSubmit }: CodeStepProps) {
  const { t } = useLingui();
  const resend = useAction(sendAgain, t`A new code is on its way`);
  return (
    <View className="gap-3">
      <Text tone="muted">
        {mayBeUnknown
          ? t`If ${email} has an account, a code is on its way there. It lasts 10 minutes.`
          : t`Enter the code that was sent to ${email}.`}
      </Text>
      <CodeField {...form.field("code")} onSubmitEditing={onSubmit} />
      <Button
        variant="quiet"
        label={t`Send again`}
        className="-ml-2 self-start px-2"
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </View>
  );
}
