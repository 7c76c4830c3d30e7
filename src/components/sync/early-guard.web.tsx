import type { SyntheticEvent } from "react";
import { refusesInput } from "@/core/early-view";
import type { EarlyGuardProps } from "./early-guard";

function guard(event: SyntheticEvent): void {
  if (!refusesInput()) return;
  event.preventDefault();
  event.stopPropagation();
}

/** Keeps clicks, and the keys that press a control, from the early view. */
export function EarlyGuard({ isEarly, children }: EarlyGuardProps) {
  return (
    <div
      aria-busy={isEarly}
      className="contents"
      onClickCapture={guard}
      onKeyDownCapture={(event) => (event.key === "Enter" || event.key === " ") && guard(event)}
    >
      {children}
    </div>
  );
}
