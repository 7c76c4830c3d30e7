/** The colours that global.css defines. */
export type ColorToken =
  | "background"
  | "foreground"
  | "card"
  | "muted"
  | "muted-foreground"
  | "border"
  | "outline"
  | "primary"
  | "primary-foreground"
  | "accent"
  | "accent-soft"
  | "destructive"
  | "destructive-soft"
  | "success"
  | `tag-${"amber" | "green" | "blue" | "violet" | "rose" | "slate"}${"" | "-soft"}`;
