import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { PortalHost } from "@rn-primitives/portal";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { FailureBoundary } from "@/components/navigation/failure";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/toast-host";
import { useShortcuts } from "@/hooks/use-shortcuts";
import { useSheets } from "@/stores/sheet-store";
import { Background } from "./background";
import { Navigator } from "./navigator";
import { SheetHost } from "./sheet-host";

function BehindSheets({ children }: { children: ReactNode }) {
  const covered = useSheets((state) => state.mounted > 0);
  return (
    <View aria-hidden={covered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

export function Root() {
  useShortcuts();
  return (
    <I18nProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View className="flex-1 overflow-hidden bg-background">
            <FailureBoundary>
              <BehindSheets>
                <Navigator />
              </BehindSheets>
              <SheetHost />
              <Background />
              <PortalHost />
            </FailureBoundary>
            <ToastHost />
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nProvider>
  );
}
