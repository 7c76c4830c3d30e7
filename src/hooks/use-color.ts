import { useUnstableNativeVariable } from "nativewind";
import type { ColorToken } from "@/lib/color-token";

// Its published type is that of the web version, which takes nothing and throws.
const useVariable = useUnstableNativeVariable as unknown as (name: string) => string;

/** A colour from global.css, for props that take no class. */
export function useColor(token: ColorToken): string {
  return useVariable(`--${token}`);
}
