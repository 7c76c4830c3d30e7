import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { Form } from "@/hooks/use-form";
import { CodeField } from "./code-field";

interface CodeStepProps {
  form: Form;
  /** Says where the code went. */
  text: string;
  sendAgain(): Promise<unknown>;
  onSubmit(): void;
}

export function CodeStep({ form, text, sendAgain, onSubmit }: CodeStepProps) {
  const { t } = useLingui();
  const resend = useAction(sendAgain, t`A new code is on its way`);
  return (
    <View className="gap-3">
      <Text tone="muted">{text}</Text>
      <CodeField {...form.field("code")} onSubmitEditing={onSubmit} />
      <Button
        variant="quiet"
        label={t`Send again`}
        className="self-start px-0 hover:bg-transparent"
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </View>
  );
}
