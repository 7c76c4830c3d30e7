import "./plural-rules";
import { i18n } from "@lingui/core";
import { compileMessage } from "@lingui/message-utils/compileMessage";

// English is the source language, so its messages come with the code and need no catalogue.
export function activateLanguage(): void {
  i18n.setMessagesCompiler(compileMessage);
  i18n.loadAndActivate({ locale: "en", messages: {} });
}
