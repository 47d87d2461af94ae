import type { PickedFile } from "./services";

/** In a browser the picker gives a data URL. */
export function appendFile(form: FormData, field: string, { uri, name, type }: PickedFile): void {
  const text = atob(uri.slice(uri.indexOf(",") + 1));
  const bytes = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
  form.append(field, new Blob([bytes], { type }), name);
}
