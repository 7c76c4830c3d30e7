const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what is being removed
const CONTROLS = /[\0-\x08\x0B\x0C\x0E-\x1F\x7F\uFFFC\uFFFE\uFFFF]/g;

/** Leaves only what every database and export format can hold, with "\n" for each line break. */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATES, (units) => (units.length === 2 ? units : "\uFFFD"))
    .replace(/\r\n?/g, "\n")
    .replace(CONTROLS, "");
}

/** The address if a link may lead to it, which is by http, https or mailto only. */
export function cleanHref(address: string): string | undefined {
  const href = cleanText(address)
    .replace(/[\t\n]/g, "")
    .trim();
  return /^(https?:\/\/[^\s/]|mailto:\S)/i.test(href) ? href : undefined;
}

/** As `cleanHref`, for an address that may have been typed without its scheme. */
export function hrefOfTyped(typed: string): string | undefined {
  const address = typed.trim();
  if (/^[^\s@:/]+@[^\s@:/.]+\.[^\s@:/]+$/.test(address)) return cleanHref(`mailto:${address}`);
  const isBare = /^[^\s@:/.]+\.[^\s@:/]+(:\d+)?(\/\S*)?$/.test(address);
  return cleanHref(isBare ? `https://${address}` : address);
}
