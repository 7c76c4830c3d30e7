const { execFileSync } = require("node:child_process");

const COMPILE = `
  const from = "src/global.css";
  require("postcss")([require("@tailwindcss/postcss")({ optimize: true })])
    .process(require("node:fs").readFileSync(from), { from })
    .then(({ css }) => console.log(JSON.stringify(require("react-native-css/compiler").compile(css).stylesheet())));
`;
const STYLED = [
  "ActivityIndicator",
  "FlatList",
  "Pressable",
  "ScrollView",
  "Text",
  "TextInput",
  "View",
];

/** Tailwind needs Node's own module loader, so the sheet is compiled in a process of its own. */
function loadStyleSheet() {
  const sheet = JSON.parse(execFileSync("node", ["-e", COMPILE]).toString());
  require("react-native-css/native").StyleCollection.inject(sheet);
}

/** As in Metro, what is imported from now on gets components that turn classes into styles. */
function styleComponents() {
  const exported = Object.getOwnPropertyDescriptors(require("react-native"));
  for (const name of STYLED) {
    const value = require(`react-native-css/components/${name}`)[name];
    exported[name] = { value, enumerable: true };
  }
  jest.doMock("react-native", () => Object.defineProperties({}, exported));
}

module.exports = { loadStyleSheet, styleComponents };
