import type { LucideIcon } from "lucide-react-native";
import { Tap } from "@/components/lean/lean";
import type { TapProps } from "@/components/lean/lean-props";
import type { ColorToken } from "@/lib/color-token";
import { Icon } from "./icon";

interface IconButtonProps
  extends Pick<TapProps, "ref" | "style" | "isOn" | "disabled" | "onPress"> {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
}

export function IconButton({ icon, color, ...tap }: IconButtonProps) {
  return (
    <Tap
      {...tap}
      tooltip={tap.label}
      className={`h-11 w-11 items-center justify-center rounded-lg hover:bg-muted active:bg-muted ${tap.isOn ? "bg-accent-soft" : ""} ${tap.disabled ? "opacity-40 web:pointer-events-none" : ""}`}
    >
      <Icon icon={icon} color={tap.isOn ? "accent" : color} />
    </Tap>
  );
}
