import { parseServerUrl } from "./server-address";

test.each([
  ["notes.example.com", "https://notes.example.com"],
  [" HTTPS://Notes.Example.com:443/sign-in ", "https://notes.example.com"],
  ["http://192.168.1.5:8787/", "http://192.168.1.5:8787"],
  ["", null],
  ["two words", null],
  ["ftp://notes.example.com", null],
  ["https://notes.example.com@other.example.com", null],
])("%j names the server %s", (typed, serverUrl) => {
  expect(parseServerUrl(typed)).toBe(serverUrl);
});
