import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { parseServerUrl } from "@/lib/server-address";
import { defaultServerUrl } from "@/lib/this-device";
import { useSignIn } from "@/stores/sign-in-store";

interface ServerOptionProps {
  /** The user has finished typing an address. */
  onChosen(serverUrl: string | null): void;
}

export function ServerOption({ onChosen }: ServerOptionProps) {
  const { t } = useLingui();
  const server = useSignIn((state) => state.server);
  const [isOpen, setOpen] = useState(!server || server !== defaultServerUrl());
  const serverUrl = parseServerUrl(server);
  const isExposed = /^http:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])(:|$))/.test(serverUrl ?? "");
  return (
    <View className="gap-1">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-1 self-center px-3 active:opacity-70"
      >
        <Text variant="small" tone="muted">{t`Advanced`}</Text>
        <Icon icon={isOpen ? ChevronDown : ChevronRight} size={14} />
      </Pressable>
      {isOpen ? (
        <Field
          label={t`Server address`}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="https://notes.example.com"
          hint={
            isExposed
              ? t`Without https, others on the network can read your password and your notes.`
              : t`Your account and its content are kept on this server.`
          }
          error={
            server && !serverUrl ? t`Enter an address such as https://notes.example.com.` : null
          }
          value={server}
          onChangeText={(typed) => useSignIn.setState({ server: typed })}
          onBlur={() => onChosen(serverUrl)}
        />
      ) : null}
    </View>
  );
}
