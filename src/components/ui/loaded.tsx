import { useLingui } from "@lingui/react/macro";
import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { failureText } from "@/core/failure-text";
import { EmptyState } from "./empty-state";
import { Spinner } from "./spinner";

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows what a query holds, even when old; until then a spinner, or why it failed. */
export function Loaded<Data>({
  query: { data, error, isFetching, refetch },
  children,
}: LoadedProps<Data>) {
  const { t } = useLingui();
  if (data !== undefined) return children(data);
  if (error && !isFetching) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t`This couldn't be loaded`}
        help={failureText(error)}
        action={{ label: t`Try again`, run: refetch }}
      />
    );
  }
  return (
    <View className="items-center py-12">
      <Spinner />
    </View>
  );
}
