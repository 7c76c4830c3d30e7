import type { LucideIcon } from "lucide-react-native";
import { useColor } from "@/hooks/use-color";
import type { ColorToken } from "@/lib/color-token";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = "muted-foreground" }: IconProps) {
  return <Glyph aria-hidden size={size} color={useColor(color)} />;
}
