import { t } from "@amrai/core/translate";
import { useEffect, useEffectEvent, useRef } from "react";
import { useLanguage } from "../api/language";
import { useOnline } from "../api/online";
import type { GoogleButtonProps } from "../device/services";
import { touchSize, useIsDark } from "../ui/theme";
import { loadScript } from "./load-script";

declare const google: {
  accounts: {
    id: {
      initialize(config: {
        client_id: string;
        callback(reply: { credential: string }): void;
      }): void;
      renderButton(parent: HTMLElement, options: object): void;
    };
  };
};

const widestButton = 400;

/** Google Identity Services gives an ID token only through a button that it draws itself. */
export function GoogleButton({ clientId, onToken, onError }: GoogleButtonProps) {
  const parent = useRef<HTMLDivElement>(null);
  const theme = useIsDark() ? "filled_black" : "outline";
  const online = useOnline();
  const locale = useLanguage();
  const succeed = useEffectEvent(onToken);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    function draw() {
      if (!parent.current) return;
      const { id } = google.accounts;
      const width = Math.min(widestButton, parent.current.clientWidth);
      id.initialize({ client_id: clientId, callback: ({ credential }) => succeed(credential) });
      id.renderButton(parent.current, {
        theme,
        width,
        locale,
        size: "large",
        text: "continue_with",
      });
    }
    if (!online) return;
    loadScript("https://accounts.google.com/gsi/client").then(draw, () =>
      fail(t("Google sign-in isn't available right now. Use your email instead.")),
    );
  }, [clientId, theme, locale, online]);

  return (
    <div
      ref={parent}
      // Google's frame turns opaque white inside a page of another colour scheme.
      style={{ minHeight: touchSize, display: "grid", placeItems: "center", colorScheme: "light" }}
    />
  );
}
