import type { ColorToken } from "@/lib/color-token";

/** The browser resolves the variable, so a change of theme redraws nothing. */
export function useColor(token: ColorToken): string {
  return `var(--${token})`;
}
