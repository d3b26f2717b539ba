const KILOBYTE = 1024;

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / KILOBYTE).toFixed(1))} MB`;
}
