import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Bookmark from "lucide-react-native/icons/bookmark";
import ListTree from "lucide-react-native/icons/list-tree";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { useRef } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { onKeys } from "@/lib/key-handlers";
import type { TabParams } from "@/lib/navigation";

const TABS = {
  Outline: { label: msg`Outline`, icon: ListTree },
  Search: { label: msg`Search`, icon: Search },
  Saved: { label: msg`Saved`, icon: Bookmark },
  Settings: { label: msg`Settings`, icon: Settings },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLingui();
  const tabs = useRef<(View | null)[]>([]);
  const focusTab = (index: number) => tabs.current.at(index % state.routes.length)?.focus();
  return (
    <View
      role="navigation"
      aria-label={t`Sections`}
      className="border-border border-t bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-sheet flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = TABS[name as keyof TabParams];
          const selected = index === state.index;
          const onPress = () => {
            const press = navigation.emit({
              type: "tabPress",
              target: key,
              canPreventDefault: true,
            });
            if (!selected && !press.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Pressable
              key={key}
              ref={(tab) => {
                tabs.current[index] = tab;
              }}
              role="tab"
              aria-selected={selected}
              onPress={onPress}
              {...onKeys({
                " ": onPress,
                ArrowLeft: () => focusTab(index - 1),
                ArrowRight: () => focusTab(index + 1),
              })}
              className="min-h-13 flex-1 items-center justify-center gap-0.5 rounded-lg pt-1.5 pb-1 active:opacity-60"
            >
              <Icon icon={icon} color={selected ? "accent" : "muted-foreground"} />
              <Text
                variant="caption"
                tone={selected ? "accent" : "muted"}
                maxFontSizeMultiplier={1.4}
                className={selected ? "font-semibold" : undefined}
              >
                {t(label)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
