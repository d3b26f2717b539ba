/** The API serves the web app, so both have one origin. */
export function getApiUrl(): string {
  return location.origin;
}
