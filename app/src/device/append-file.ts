import type { PickedFile } from "./services";

/** React Native's networking reads the file from its address, so no copy passes through memory. */
export function appendFile(form: FormData, field: string, { uri, name, type }: PickedFile): void {
  form.append(field, { uri, name, type } as unknown as Blob);
}
