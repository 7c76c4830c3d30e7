require("@/i18n/i18n").activateLanguage();
