/** The API also serves the web app, so only a phone build has to be told where it is. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

export const onApi = (path: string): string => apiUrl.replace(/\/$/, "") + path;
