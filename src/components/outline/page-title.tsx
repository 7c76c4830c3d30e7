import { useLayoutState } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { BacklinkList } from "@/components/details/backlink-list";
import { EditableText } from "@/components/editor/editable-text";
import { Box } from "@/components/lean/lean";
import { hasNotes, RowNotes } from "@/components/row/row-notes";
import { TaskCheckbox } from "@/components/row/task-checkbox";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import { useZoom } from "@/stores/zoom-store";

/** The zoomed item, above its rows. Root has no title. */
export function PageTitle() {
  // FlashList notices when a row changes its height, but not when its header does.
  const [, setLaidOut] = useLayoutState<unknown>(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setLaidOut(nativeEvent.layout.height)}
      className="px-4 pt-1 web:[&_h1]:rounded-md web:[&_h1]:outline-offset-2"
    >
      <Title onEdited={setLaidOut} />
    </View>
  );
}

interface TitleProps {
  onEdited(item: unknown): void;
}

function Title({ onEdited }: TitleProps) {
  const zoomId = useZoom((state) => state.zoomId);
  const item = useTree((tree) => tree.getLive(zoomId));
  const text = useItemLabel(zoomId);
  const last = useRef(item);
  useLayoutEffect(() => {
    if (last.current?.id === item?.id && last.current !== item) onEdited(item);
    last.current = item;
  });

  if (!item) return null;
  return (
    <Box className="gap-2 pb-2">
      <Box className="flex-row items-start">
        {item.kind === "task" ? <TaskCheckbox item={item} text={text} /> : null}
        <Box className="min-w-0 flex-1">
          <EditableText item={item} variant="title" />
          {hasNotes(item) ? <RowNotes item={item} /> : null}
        </Box>
      </Box>
      <BacklinkList itemId={item.id} />
    </Box>
  );
}
