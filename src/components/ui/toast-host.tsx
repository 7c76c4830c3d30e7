import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { hideToast, type ToastMessage } from "@/lib/toast";
import { useZoom } from "@/stores/zoom-store";
import { useKeyboardHeight } from "./keyboard";
import { Text } from "./text";

/** Above the tab bar, and on the outline above its floating buttons too. */
const CLEARANCE = { outline: 140, elsewhere: 64 };
/** Above the toolbar that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 56;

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
          className="min-h-12 justify-center rounded-lg px-4 active:opacity-70 web:focus-visible:-outline-offset-4! web:focus-visible:outline-background!"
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
  const keyboardHeight = useKeyboardHeight();
  const clearance = useZoom(({ viewport }) => CLEARANCE[viewport ? "outline" : "elsewhere"]);
  return (
    <Toast
      config={config}
      type="line"
      position="bottom"
      // The library avoids the keyboard only on iOS, and knows nothing of the toolbar.
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom + clearance, keyboardHeight + KEYBOARD_CLEARANCE)}
      swipeable={false}
    />
  );
}
