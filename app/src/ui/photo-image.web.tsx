import { memo } from "react";
import { thumbHashToDataURL } from "thumbhash";
import type { PhotoImageProps } from "./photo-image";

/** The browser's own element, since expo-image brings all of React Native for Web to the start. */
export const PhotoImage = memo(function PhotoImage({ address, thumbhash, label }: PhotoImageProps) {
  const blur = thumbHashToDataURL(Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0)));
  return (
    <img
      key={address}
      src={address}
      alt={label}
      loading="lazy"
      decoding="async"
      style={{ ...cover, background: `center / cover url("${blur}")` }}
    />
  );
});

const cover = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;
