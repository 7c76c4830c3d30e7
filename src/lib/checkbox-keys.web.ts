function onKey(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== " " || event.defaultPrevented || !target.matches('div[role="checkbox"]'))
    return;
  event.preventDefault();
  target.click();
}

/** react-native-web takes Space as a press only on buttons, but it is the key for a checkbox. */
export function pressCheckboxesBySpace(): () => void {
  document.addEventListener("keydown", onKey);
  return () => document.removeEventListener("keydown", onKey);
}
