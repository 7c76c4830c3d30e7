/** The colours that global.css defines, apart from the tags'. */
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
  | "destructive-soft";
