import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AccountGate } from "@/components/sync/account-gate";
import { linking } from "@/core/linking";
import { useColor } from "@/hooks/use-color";
import { ACCOUNT_PATHS, AUTH_PATHS } from "@/lib/account-routes";
import { navigationRef, PAGE_PATHS, type StackParams } from "@/lib/navigation";
import { useSession } from "@/stores/session-store";
import { DeferredScreen } from "./deferred-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();

function deferredScreens(paths: Partial<Record<keyof StackParams, string>>) {
  return Object.keys(paths).map((name) => (
    <Stack.Screen key={name} name={name as keyof StackParams} component={DeferredScreen} />
  ));
}

export function Navigator() {
  const signedIn = useSession((state) => state.session !== null);
  const background = useColor("background");
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      {...linking}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <Stack.Group screenLayout={({ children }) => <AccountGate>{children}</AccountGate>}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {deferredScreens({ ...PAGE_PATHS, ...ACCOUNT_PATHS })}
          </Stack.Group>
        ) : (
          deferredScreens(AUTH_PATHS)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
