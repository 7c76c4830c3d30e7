import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps } from "react";
import { Pressable } from "react-native";
import { classNames } from "@/lib/class-names";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const LOOKS = {
  primary: { box: "bg-primary", text: "text-primary-foreground", color: "primary-foreground" },
  secondary: { box: "border border-border bg-card", text: "text-foreground", color: "foreground" },
  quiet: { box: "hover:bg-muted", text: "text-accent", color: "accent" },
  warning: { box: "border border-border bg-card", text: "text-destructive", color: "destructive" },
  destructive: { box: "bg-destructive", text: "text-background", color: "background" },
} as const;

interface ButtonProps extends Omit<ComponentProps<typeof Pressable>, "children"> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const look = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={classNames(
        "min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70 web:focus-visible:outline-offset-2!",
        look.box,
        disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {busy ? (
        <Spinner color={look.color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={look.color} />
      )}
      <Text variant="heading" className={`shrink text-center ${look.text}`}>
        {label}
      </Text>
    </Pressable>
  );
}
