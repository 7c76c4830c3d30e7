import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Box, Tap } from "@/components/lean/lean";
import { Icon } from "@/components/ui/icon";

interface ChoiceRowProps {
  /** The one that Return would choose. */
  active?: boolean;
  /** The one that the user is in. */
  current?: boolean;
  leading?: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A row of a sheet that lists items to choose from. */
export function ChoiceRow({ active, current, leading, onPress, children }: ChoiceRowProps) {
  return (
    <Tap
      current={current || active}
      onPress={onPress}
      className={`mx-2 min-h-12 flex-row items-center gap-3 rounded-lg px-3 py-1.5 hover:bg-muted active:bg-muted ${active ? "bg-muted" : ""}`}
    >
      {leading}
      <Box className="min-w-0 flex-1">{children}</Box>
      {current ? <Icon icon={Check} size={18} color="accent" /> : null}
    </Tap>
  );
}
