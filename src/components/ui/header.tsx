import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactNode, useEffect, useRef } from "react";
import { type Text as NativeText, View } from "react-native";
import { setPageTitle } from "@/lib/page-title";
import { catchFocus } from "@/lib/screen-focus";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface HeaderProps {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps) {
  const { t } = useLingui();
  const heading = useRef<NativeText>(null);
  useEffect(() => catchFocus(heading.current), []);
  const isShown = useIsFocused();
  useEffect(() => {
    if (!isShown) return;
    setPageTitle(title);
    return () => setPageTitle(null);
  }, [isShown, title]);
  return (
    <View
      className={`min-h-13 w-full max-w-page flex-row items-center gap-1 self-center pr-2 ${onBack ? "pl-2" : "pl-5"}`}
    >
      {onBack ? (
        <IconButton icon={ArrowLeft} label={t`Back`} color="foreground" onPress={onBack} />
      ) : null}
      <Text
        ref={heading}
        role="heading"
        aria-level={1}
        {...{ tabIndex: -1 }}
        variant="header"
        className="flex-1 web:outline-none!"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
