import { useEffect, useEffectEvent } from "react";

/** Closing a sheet removes its fields without a blur, so this is their last chance to save. */
export function useOnClose(save: () => void): void {
  const saveLatest = useEffectEvent(save);
  useEffect(() => () => saveLatest(), []);
}
