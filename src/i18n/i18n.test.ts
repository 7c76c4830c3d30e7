import { plural } from "@lingui/core/macro";

test("plurals work on an engine that has no Intl.PluralRules", () => {
  delete Intl.PluralRules;
  jest.isolateModules(() => require("./i18n"));
  const count = (items) => plural(items, { one: "# item", other: "# items" });
  expect([count(1), count(2)]).toEqual(["1 item", "2 items"]);
});
