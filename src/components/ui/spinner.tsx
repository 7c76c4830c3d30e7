import { useLingui } from "@lingui/react/macro";
import { ActivityIndicator } from "react-native";
import { useColor } from "@/hooks/use-color";
import type { ColorToken } from "@/lib/color-token";

interface SpinnerProps {
  color?: ColorToken;
}

export function Spinner({ color = "muted-foreground" }: SpinnerProps) {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={t`Working`} color={useColor(color)} />;
}
