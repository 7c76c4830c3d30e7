import { useLingui } from "@lingui/react/macro";
import { signInSchema, signUpSchema } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { signInBy } from "@/core/sign-in";
import { useForm } from "@/hooks/use-form";
import { useSignIn } from "@/stores/sign-in-store";
import { EmailField } from "./email-field";
import { PasswordField } from "./password-field";

type Mode = "signin" | "signup";

interface CredentialsFormProps {
  email: string;
  offersSignUp: boolean;
}

/** One pair of fields for signing in and for signing up. */
export function CredentialsForm({ email, offersSignUp }: CredentialsFormProps) {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const form = useForm({ email, password: "" });
  const [mode, setMode] = useState<Mode>("signin");
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  function send(wanted: Mode) {
    if (form.busy) return;
    setMode(wanted);
    // With no password typed yet, the other button only says which of the two is wanted.
    if (wanted !== mode && !form.values.password) {
      form.clearFaults();
      (form.values.email ? passwordInput : emailInput).current?.focus();
      return;
    }
    const schema = wanted === "signup" ? signUpSchema : signInSchema;
    form.submit(schema, (body) => signInBy(wanted, body));
  }

  function startReset() {
    useSignIn.setState({ email: form.values.email });
    navigate("ResetPassword");
  }

  const button = (of: Mode, label: string) => (
    <Button
      variant={mode === of ? "primary" : "secondary"}
      label={label}
      busy={form.busy && mode === of}
      onPress={() => send(of)}
    />
  );

  return (
    <View className="gap-4">
      <EmailField
        ref={emailInput}
        label={t`E-mail`}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field("email")}
      />
      <PasswordField
        ref={passwordInput}
        label={t`Password`}
        isNew={mode === "signup"}
        onSubmitEditing={() => send(mode)}
        {...form.field("password")}
      />
      {form.failure ? <Banner tone="error" text={form.failure} /> : null}
      <View className="gap-3 pt-1">
        {button("signin", t`Sign in`)}
        {offersSignUp ? button("signup", t`Create account`) : null}
        <Button
          variant="quiet"
          label={t`Forgot your password?`}
          aria-label={undefined}
          onPress={startReset}
        />
      </View>
    </View>
  );
}
