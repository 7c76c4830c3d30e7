import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { hideToast, type ToastMessage } from "@/lib/toast";
import { Text } from "./text";

/** Above the tab bar and the floating button. */
const CLEARANCE = 140;

function ToastLine({ text, tone, action }: ToastMessage) {
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      className={`mx-4 min-h-12 max-w-sheet flex-row items-center rounded-lg ${tone === "error" ? "bg-destructive" : "bg-foreground"}`}
    >
      <Text variant="small" className="shrink px-4 py-3 text-background">
        {text}
      </Text>
      {action ? (
        <Pressable
          role="button"
          className="min-h-12 justify-center rounded-lg px-4 active:opacity-70"
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <Text variant="small" className="font-bold text-background underline">
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

const config: ToastConfig = {
  // The library only slides a finished toast out of sight, where a keyboard could still reach it.
  line: ({ props, isVisible }) => (isVisible ? <ToastLine {...props} /> : null),
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="line"
      position="bottom"
      bottomOffset={bottom + CLEARANCE}
      swipeable={false}
    />
  );
}
