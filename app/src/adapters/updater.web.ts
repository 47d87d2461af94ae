import type { Updater } from "../device/services";

export const updater: Updater = {
  async update() {
    // The service worker would hand back the files that it has kept.
    if ("serviceWorker" in navigator) {
      await (await navigator.serviceWorker.getRegistration())?.unregister();
    }
    location.reload();
  },
};
