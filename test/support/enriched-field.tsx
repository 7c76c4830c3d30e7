import { useImperativeHandle, useLayoutEffect } from "react";
import { Platform, View } from "react-native";

const ENTITIES = { lt: "<", gt: ">", amp: "&", "#34": '"' };

/** The text that the library's parsers make of its own HTML. Android's collapses spaces. */
function textOf(html) {
  const lines = [...html.matchAll(/<p>(.*?)<\/p>|<br>/g)].map(([, line = ""]) =>
    line.replace(/<[^>]*>/g, "").replace(/&(#?\w+);/g, (_, name) => ENTITIES[name]),
  );
  if (Platform.OS === "ios") return lines.join("\n");
  const collapsed = lines.map((line) => line.replace(/^ +/, "").replace(/ +/g, " "));
  return collapsed.join("\n").replace(/\n+$/, "");
}

/**
 * Stands in for the native side of react-native-enriched-html, after its source. Keys change the
 * field at once; events and commands wait in queues, as they do between the two threads.
 */
class Field {
  text = "";
  html = "";
  start = 0;
  end = 0;
  mounts = 0;
  requests = 0;
  isFocused = false;
  /** Android runs the commands of a frame before it puts that frame's new views on screen. */
  isAttached = true;
  calls = [];
  props = null;
  private events = [];
  private commands = [];

  handle = {
    focus: () => this.later("focus", () => this.focus()),
    blur: () =>
      this.later("blur", () => {
        this.isFocused = false;
        this.emit("onBlur", {});
      }),
    toggleBold: () => this.later("toggleBold", () => {}),
    setSelection: (start, end) => this.later("setSelection", () => this.select(start, end)),
    setValue: (html) =>
      this.later("setValue", () => {
        this.html = html;
        this.change(textOf(html), textOf(html).length);
      }),
    async getHTML() {
      const requestId = ++field.requests;
      field.later("getHTML", () =>
        field.emit("onRequestHtmlResult", { requestId, html: field.html }),
      );
    },
  };

  select(start, end = start) {
    Object.assign(this, { start, end });
    this.emit("onChangeSelection", { start, end });
  }

  /** Replaces the selection, as a key, a suggestion or a paste does. */
  insert(text, start = this.start) {
    this.change(this.text.slice(0, start) + text + this.text.slice(this.end), start + text.length);
  }

  press(key) {
    this.emit("onKeyPress", { key: key === "\n" ? "Enter" : key });
    if (key !== "Backspace") this.insert(key);
    else if (this.end > 0) this.insert("", Math.min(this.start, this.end - 1));
  }

  emit(name, nativeEvent) {
    this.events.push(() => this.props[name]?.({ nativeEvent }));
  }

  /** As one batch, with no microtask in between. */
  async deliverEvents() {
    for (const deliver of this.events.splice(0)) deliver();
  }

  runCommands() {
    for (const run of this.commands.splice(0)) run();
    if (this.isAttached) return;
    this.isAttached = true;
    // The library's `onAttachedToWindow` sets the text again, which moves the caret.
    this.select(0);
    if (this.props.autoFocus) this.focus();
  }

  get isIdle() {
    return this.isAttached && this.events.length + this.commands.length === 0;
  }

  later(name, run) {
    this.calls.push(name);
    this.commands.push(run);
  }

  private focus() {
    if (!this.isAttached || this.isFocused) return;
    this.isFocused = true;
    this.emit("onFocus", {});
  }

  private change(text, caret) {
    const differs = text !== this.text;
    this.text = text;
    if (Platform.OS === "ios") this.select(caret);
    if (differs || Platform.OS === "android") this.emit("onChangeText", { value: text });
    if (Platform.OS === "android") this.select(caret);
  }
}

export const field = new Field();

export function EnrichedTextInput({ ref, ...props }) {
  useImperativeHandle(ref, () => field.handle);
  useLayoutEffect(() => {
    field.props = props;
  });
  useLayoutEffect(() => {
    Object.assign(field, { text: "", start: 0, end: 0, requests: 0, mounts: field.mounts + 1 });
    Object.assign(field, { isFocused: false, isAttached: Platform.OS === "ios" });
  }, []);
  return <View accessible aria-label={props.accessibilityLabel} />;
}
