import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { NavigationContainer } from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import { render } from "@testing-library/react-native";
import { ToastHost } from "@/components/ui/toast-host";

function Providers({ children }) {
  return (
    <I18nProvider i18n={i18n}>
      <NavigationContainer>{children}</NavigationContainer>
      <PortalHost />
      <ToastHost />
    </I18nProvider>
  );
}

/** Renders one screen or component with what the app's root gives it. */
export function renderInApp(element) {
  return render(element, { wrapper: Providers });
}
