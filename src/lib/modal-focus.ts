import { BackHandler, Keyboard, type View } from "react-native";

/** Gives a sheet the user's attention until the returned function is called. */
export function holdFocus(_sheet: View | null, dismiss: () => void): () => void {
  Keyboard.dismiss();
  const back = BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss();
    return true;
  });
  return () => back.remove();
}
