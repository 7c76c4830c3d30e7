export function WidgetPreview() {
  return null;
}
