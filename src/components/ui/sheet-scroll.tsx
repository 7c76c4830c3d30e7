import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { findFocusedField } from "./keyboard";

const HEADING_HEIGHT = 44;

interface SheetScrollProps {
  /** Stays in view. */
  heading: ReactNode;
  children: ReactNode;
}

export function SheetScroll({ heading, children }: SheetScrollProps) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  // The keyboard shortens the sheet, which may leave the focused field below its end.
  const showFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    findFocusedField(content.current, (fieldEnd) =>
      scroller.current?.scrollTo({
        y: Math.max(0, HEADING_HEIGHT + fieldEnd - layout.height),
        animated: false,
      }),
    );
  return (
    <BottomSheetScrollView
      ref={scroller}
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
      onLayout={showFocusedField}
    >
      {heading}
      <View ref={content} collapsable={false} className="gap-4 px-4 pt-1 web:**:scroll-mt-13">
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
