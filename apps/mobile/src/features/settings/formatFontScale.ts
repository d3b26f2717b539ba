export function formatFontScale(fontScale: number): string {
  return `${Math.round(fontScale * 100)}%`;
}
