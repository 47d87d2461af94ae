const loading = new Map<string, Promise<void>>();

/** Adds another company's script to the page, once. After a failure, the next call tries again. */
export function loadScript(src: string): Promise<void> {
  const loaded =
    loading.get(src) ??
    new Promise<void>((resolve, reject) => {
      const script = Object.assign(document.createElement("script"), { src });
      script.onload = () => resolve();
      script.onerror = () => {
        script.remove();
        loading.delete(src);
        reject(new Error(`${src} did not load.`));
      };
      document.head.append(script);
    });
  loading.set(src, loaded);
  return loaded;
}
