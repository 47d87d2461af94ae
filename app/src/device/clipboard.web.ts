export const writeClipboard = (text: string): Promise<unknown> =>
  navigator.clipboard.writeText(text);
