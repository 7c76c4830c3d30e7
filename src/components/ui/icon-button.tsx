import type { LucideIcon } from "lucide-react-native";
import type { ComponentPropsWithRef } from "react";
import { Pressable } from "react-native";
import { classNames } from "@/lib/class-names";
import type { ColorToken } from "@/lib/color-token";
import { Icon } from "./icon";

interface IconButtonProps extends Omit<ComponentPropsWithRef<typeof Pressable>, "children"> {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
}

export function IconButton({ icon, label, color, className, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classNames(
        "h-11 w-11 items-center justify-center rounded-lg hover:bg-muted active:bg-muted",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
