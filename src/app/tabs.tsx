import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/components/navigation/tab-bar";
import type { TabParams } from "@/lib/navigation";
import { DeferredScreen } from "./deferred-screen";
import { OutlineScreen } from "./outline/outline-screen";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Outline" component={OutlineScreen} />
      <Tab.Screen name="Search" component={DeferredScreen} />
      <Tab.Screen name="Saved" component={DeferredScreen} />
      <Tab.Screen name="Settings" component={DeferredScreen} />
    </Tab.Navigator>
  );
}
