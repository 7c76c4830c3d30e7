import { useEffect } from "react";
import { GestureHost } from "@/components/gestures/gesture-host";
import { keepAccountFresh } from "@/core/account-calls";
import { startGlances } from "@/core/glances";
import { keepAppOffline } from "@/core/offline-app";
import { pressCheckboxesBySpace } from "@/lib/checkbox-keys";

/** What runs beside the screens for as long as the app does. */
export function Services() {
  useEffect(() => {
    keepAppOffline();
  }, []);
  useEffect(startGlances, []);
  useEffect(keepAccountFresh, []);
  useEffect(pressCheckboxesBySpace, []);
  return <GestureHost />;
}
