import type { ItemId } from "@nested-list-notes/outline/model";
import { AccessibilityInfo } from "react-native";
import { useDrag } from "@/stores/drag-store";

const DURATION_MS = 200;
const SWINGS = 2;
const REACH = 10;

export async function shake(itemId: ItemId): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  const startedAt = performance.now();
  const draw = () => {
    const progress = (performance.now() - startedAt) / DURATION_MS;
    const x = REACH * Math.sin(progress * SWINGS * 2 * Math.PI);
    useDrag.setState({ shifted: progress < 1 ? { itemId, x } : null });
    if (progress < 1) requestAnimationFrame(draw);
  };
  draw();
}
