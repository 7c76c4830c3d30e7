export function ShortcutsScreen() {
  return null;
}
