import BottomSheet from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import { Portal } from "@rn-primitives/portal";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffectEvent, useId, useLayoutEffect, useRef, useState } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { holdFocus, noteOpener } from "@/lib/modal-focus";
import { hideToast } from "@/lib/toast";
import { useSheets } from "@/stores/sheet-store";
import { IconButton } from "./icon-button";
import { AboveKeyboard } from "./keyboard";
import { SheetScroll } from "./sheet-scroll";
import { Text } from "./text";

const TALL = ["100%"];
const SLIDE = { duration: 180 };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height, and leaves scrolling to the children, such as a list. */
  fill?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  useState(noteOpener);
  return (
    <Portal name={useId()}>
      <SheetLayer {...props} />
    </Portal>
  );
}

function SheetGround() {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-xl border border-border bg-card" />
  );
}

function SheetGrip() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

function SheetLayer({ title, onClose, fill, children }: SheetProps) {
  const { t } = useLingui();
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useRef<View>(null);
  const dismiss = useEffectEvent(onClose);

  useLayoutEffect(() => {
    // An earlier message would lie over the sheet's rows.
    hideToast();
    const release = holdFocus(dialog.current, () => dismiss());
    useSheets.setState(({ mounted }) => ({ mounted: mounted + 1 }));
    return () => {
      useSheets.setState(({ mounted }) => ({ mounted: mounted - 1 }));
      release();
    };
  }, []);

  const heading = (
    <View className="mx-px flex-row items-center bg-card pr-2 pl-5">
      <Text role="heading" aria-level={2} numberOfLines={1} variant="header" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label={t`Close`} onPress={() => onClose()} />
    </View>
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        className="absolute inset-0 bg-scrim web:cursor-default"
      />
      <AboveKeyboard>
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[styles.passThrough, { marginTop: top + 24 }]}
          // Clipped, or focusing a field as it slides in would scroll the sheet's container.
          className="w-full max-w-sheet flex-1 self-center web:outline-none web:*:overflow-clip!"
        >
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            backgroundComponent={SheetGround}
            handleComponent={SheetGrip}
            enablePanDownToClose
            // In a browser, a drag over the content selects text or scrolls.
            enableContentPanningGesture={!fill && Platform.OS !== "web"}
            enableDynamicSizing={!fill}
            snapPoints={fill ? TALL : undefined}
            onClose={onClose}
          >
            {fill ? (
              <View className="flex-1" style={{ paddingBottom: bottom }}>
                {heading}
                {children}
              </View>
            ) : (
              <SheetScroll heading={heading}>{children}</SheetScroll>
            )}
          </BottomSheet>
        </View>
      </AboveKeyboard>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });
