import { useEffect } from "react";
import { GestureHost } from "@/components/gestures/gesture-host";
import { startGlances } from "@/core/glances";
import { keepAppOffline } from "@/core/offline-app";

/** What runs beside the screens for as long as the app does. */
export function Services() {
  useEffect(() => {
    keepAppOffline();
  }, []);
  useEffect(startGlances, []);
  return <GestureHost />;
}
