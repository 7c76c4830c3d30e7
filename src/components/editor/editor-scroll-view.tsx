import { type ComponentPropsWithRef, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useEditing } from "@/stores/editing-store";
import { NativeEditor } from "./native/native-editor";

function EditorLayer() {
  const origin = useRef<View>(null);
  const isEditing = useEditing((state) => state.itemId !== null);
  return (
    <>
      <View ref={origin} collapsable={false} className="absolute top-0 left-0 h-px w-px" />
      {isEditing ? <NativeEditor origin={origin} /> : null}
    </>
  );
}

/** The outline's scroll view. The editor is part of its content, so it scrolls with the rows. */
export function EditorScrollView({ children, ...props }: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      {children}
      <EditorLayer />
    </ScrollView>
  );
}
