import { useLingui } from "@lingui/react/macro";
import { PROVIDER_NAMES } from "@nested-list-notes/sync/account-api";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { failureText } from "@/core/failure-text";
import { fetchAuthOptions, signInWith } from "@/core/sign-in";
import { queryClient } from "@/lib/query-client";

/** A button for each provider that the server has been set up for. */
export function ProviderButtons({ serverUrl }: { serverUrl: string | null }) {
  const { t } = useLingui();
  const { data } = useQuery(
    {
      queryKey: ["auth-options", serverUrl],
      queryFn: serverUrl ? () => fetchAuthOptions(serverUrl) : skipToken,
    },
    queryClient,
  );
  const signIn = useMutation({ mutationFn: signInWith }, queryClient);
  if (!data?.providers.length) return null;
  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="small" tone="muted">{t`or`}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {signIn.error ? <Banner tone="error" text={failureText(signIn.error)} /> : null}
      {data.providers.map((provider) => {
        const name = PROVIDER_NAMES[provider];
        return (
          <Button
            key={provider}
            variant="secondary"
            label={t`Continue with ${name}`}
            busy={signIn.isPending && signIn.variables === provider}
            onPress={() => signIn.mutate(provider)}
          />
        );
      })}
    </View>
  );
}
