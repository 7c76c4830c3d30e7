/** A phone presses whatever has the keyboard's focus by itself. */
export function pressCheckboxesBySpace(): () => void {
  return () => {};
}
