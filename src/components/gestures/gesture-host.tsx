/** On phones, `GestureFrame` holds its own detector. */
export function GestureHost() {
  return null;
}
