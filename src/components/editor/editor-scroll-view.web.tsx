import { useLayoutEffect } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { startEditor } from "./dom/editor";

const MARK = { dataSet: { scrollsEditor: "" } };

/** The outline's scroll view, which the editor scrolls to keep the caret in sight. */
export function EditorScrollView(props: ScrollViewProps) {
  useLayoutEffect(startEditor, []);
  return <ScrollView {...props} {...MARK} />;
}
