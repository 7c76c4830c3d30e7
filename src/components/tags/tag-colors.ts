/** Spelled out, because Tailwind only builds the classes that it finds in the source. */
const TAG_COLORS = {
  amber: { ground: "bg-tag-amber-soft", text: "text-tag-amber" },
  green: { ground: "bg-tag-green-soft", text: "text-tag-green" },
  blue: { ground: "bg-tag-blue-soft", text: "text-tag-blue" },
  violet: { ground: "bg-tag-violet-soft", text: "text-tag-violet" },
  rose: { ground: "bg-tag-rose-soft", text: "text-tag-rose" },
  slate: { ground: "bg-tag-slate-soft", text: "text-tag-slate" },
};

export type TagColor = keyof typeof TAG_COLORS;

const UNCOLORED = { ground: "bg-muted", text: "text-muted-foreground" };

/** A colour from outside the palette, which another client may have set, shows as none. */
export function tagClasses(color: string | null): typeof UNCOLORED {
  return color && Object.hasOwn(TAG_COLORS, color) ? TAG_COLORS[color as TagColor] : UNCOLORED;
}
