import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Segmented } from "@/components/ui/segmented";
import { chooseTheme } from "@/core/theme";
import { useTheme } from "@/stores/theme-store";

export function ThemeSection() {
  const { t } = useLingui();
  const theme = useTheme((state) => state.theme);
  return (
    <Card label={t`Theme`}>
      <View className="p-2">
        <Segmented
          label={t`Theme`}
          value={theme}
          onChange={chooseTheme}
          options={[
            { value: "system", label: t`System` },
            { value: "light", label: t`Light` },
            { value: "dark", label: t`Dark` },
          ]}
        />
      </View>
    </Card>
  );
}
