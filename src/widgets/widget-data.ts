import type { Theme } from "@nested-list-notes/outline/model";

/** As in app.json, for both platforms. */
export const WIDGET_NAME = "DueToday";

export interface WidgetLine {
  id: string;
  title: string;
  when: string;
  overdue: boolean;
  url: string;
}

/** What a widget shows from one moment on, already in words. iOS can't store a null in it. */
export interface WidgetView {
  from: number;
  heading: string;
  count: number;
  /** The count in words, such as "3 due". */
  summary: string;
  lines: WidgetLine[];
  /** Shown in place of the lines when there are none. */
  emptyText: string;
  next?: WidgetLine;
  theme: Theme;
}

/** A widget is drawn outside the app and can't read global.css. A test keeps the two alike. */
export const WIDGET_COLORS = {
  light: {
    background: "#fbfaf8",
    foreground: "#272320",
    muted: "#67605b",
    accent: "#81530e",
    destructive: "#b62020",
  },
  dark: {
    background: "#1b1918",
    foreground: "#efeeeb",
    muted: "#ada8a4",
    accent: "#e7b655",
    destructive: "#f18383",
  },
} as const;

export function viewAt(timeline: readonly WidgetView[], now: number): WidgetView | undefined {
  return timeline.filter((view) => view.from <= now).pop() ?? timeline[0];
}
