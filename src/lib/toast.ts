import Toast from "react-native-toast-message";

export interface ToastMessage {
  text: string;
  tone?: "plain" | "error";
  action?: { label: string; run(): void };
  seconds?: number;
}

export function showToast(message: ToastMessage): void {
  Toast.show({ type: "line", props: message, visibilityTime: (message.seconds ?? 5) * 1000 });
}

export function hideToast(): void {
  Toast.hide();
}
