import { BackHandler, Keyboard, type View } from "react-native";

/** Notes what gets the focus back, before a sheet's own field takes it. A phone has no need to. */
export function noteOpener(): void {}

/** Gives a sheet the user's attention until the returned function is called. */
export function holdFocus(_sheet: View | null, dismiss: () => void): () => void {
  Keyboard.dismiss();
  const back = BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss();
    return true;
  });
  return () => back.remove();
}
