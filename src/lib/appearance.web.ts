import type { Theme } from "@nested-list-notes/outline/model";

export function forceAppearance(theme: Theme): void {
  document.documentElement.dataset.theme = theme;
}
