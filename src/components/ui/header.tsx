import { useLingui } from "@lingui/react/macro";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface HeaderProps {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps) {
  const { t } = useLingui();
  return (
    <View
      className={`min-h-13 w-full max-w-page flex-row items-center gap-1 self-center pr-2 ${onBack ? "pl-2" : "pl-5"}`}
    >
      {onBack ? (
        <IconButton icon={ArrowLeft} label={t`Back`} color="foreground" onPress={onBack} />
      ) : null}
      <Text
        role="heading"
        aria-level={1}
        numberOfLines={1}
        className="flex-1 font-semibold text-lg"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
