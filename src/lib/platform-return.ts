/** Only on the web does a provider's answer open a second copy of the app. */
export function handBackToOpener(): boolean {
  return false;
}
