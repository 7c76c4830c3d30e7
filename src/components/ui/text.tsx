import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentPropsWithRef } from "react";
import { Text as NativeText } from "react-native";
import { classNames } from "@/lib/class-names";

const textStyle = cva("font-sans", {
  variants: {
    variant: {
      body: "text-base",
      small: "text-sm",
      caption: "text-xs",
      label: "text-sm font-medium",
      header: "text-lg font-semibold",
      heading: "text-base font-semibold",
      title: "text-2xl font-semibold",
      section: "text-xs font-semibold uppercase tracking-wider",
    },
    tone: {
      plain: "text-foreground",
      muted: "text-muted-foreground",
      accent: "text-accent",
      destructive: "text-destructive",
    },
  },
  defaultVariants: { variant: "body", tone: "plain" },
});

type TextProps = ComponentPropsWithRef<typeof NativeText> & VariantProps<typeof textStyle>;

export function Text({ variant, tone, className, ...props }: TextProps) {
  return <NativeText className={classNames(textStyle({ variant, tone }), className)} {...props} />;
}
