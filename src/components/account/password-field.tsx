import { useLingui } from "@lingui/react/macro";
import { MIN_PASSWORD_LENGTH } from "@nested-list-notes/sync/account-api";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, useState } from "react";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";

interface PasswordFieldProps extends ComponentProps<typeof Field> {
  /** Has a password manager offer a new password instead of filling in the saved one. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...field }: PasswordFieldProps) {
  const { t } = useLingui();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      hint={
        isNew
          ? t`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`
          : undefined
      }
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={isShown ? t`Hide characters` : t`Show characters`}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
