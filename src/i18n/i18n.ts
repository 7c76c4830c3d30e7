import "./plural-rules";
import { i18n } from "@lingui/core";
import { messages } from "@/locales/en/messages.po";

export function activateLanguage(): void {
  i18n.loadAndActivate({ locale: "en", messages });
}
