import { type ComponentPropsWithRef, useLayoutEffect } from "react";
import { ScrollView } from "react-native";
import { startEditor } from "./dom/editor";

const MARK = { dataSet: { scrollsEditor: "" } };

/** The outline's scroll view, which the editor scrolls to keep the caret in sight. */
export function EditorScrollView(props: ComponentPropsWithRef<typeof ScrollView>) {
  useLayoutEffect(startEditor, []);
  return <ScrollView {...props} {...MARK} />;
}
