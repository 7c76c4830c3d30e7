/** Props for a view that acts on keys by their names. A phone moves the keyboard's focus by itself. */
export function onKeys(_handlers: Record<string, () => void>): object {
  return {};
}
