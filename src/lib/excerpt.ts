const LENGTH = 30;

/** The start of a text on one line, to name an item in a message. */
export function excerpt(text: string): string {
  const characters = Array.from(
    text
      .trim()
      .slice(0, LENGTH * 2 + 1)
      .replace(/\s/g, " "),
  );
  return characters.slice(0, LENGTH).join("") + (characters.length > LENGTH ? "…" : "");
}
