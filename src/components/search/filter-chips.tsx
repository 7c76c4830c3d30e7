import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import { excerpt } from "@/lib/excerpt";
import { setCriteria, useSearch } from "@/stores/search-store";
import { useZoom } from "@/stores/zoom-store";
import { activeFilters } from "./active-filters";

interface BranchChipProps {
  branchId: ItemId;
  isHeld: boolean;
}

function BranchChip({ branchId, isHeld }: BranchChipProps) {
  const { t } = useLingui();
  const branch = excerpt(useItemLabel(branchId));
  return (
    <Chip
      label={t`Only in “${branch}”`}
      selected={isHeld}
      icon={isHeld ? X : Plus}
      onPress={() => useSearch.setState({ withinId: isHeld ? null : branchId })}
    />
  );
}

/** What narrows the search, each with a way out, and the zoomed branch on offer. */
export function FilterChips() {
  const filters = activeFilters(useSearch((state) => state.criteria));
  const withinId = useSearch((state) => state.withinId);
  const zoomId = useZoom((state) => state.zoomId);
  const zoomedBranchId = useTree((tree) => (tree.childrenOf(zoomId).length > 0 ? zoomId : null));
  const branchId = withinId ?? zoomedBranchId;
  if (filters.length === 0 && branchId === null) return null;

  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">
          {filters.map(({ label, off }) => (
            <Chip key={label} label={label} selected icon={X} onPress={() => setCriteria(off)} />
          ))}
          {branchId === null ? null : <BranchChip branchId={branchId} isHeld={withinId !== null} />}
        </View>
      </ScrollView>
    </View>
  );
}
