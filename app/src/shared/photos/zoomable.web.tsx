import { useState } from "react";
import type { MouseEvent } from "react";
import { doubleTapScale } from "./zoom";
import type { ZoomableProps } from "./zoomable";

/** A browser has its own pinch. A double click enlarges, and the view then follows the pointer. */
export function Zoomable({ isInView, children }: ZoomableProps) {
  const [origin, setOrigin] = useState<string>();
  if (origin && !isInView) setOrigin(undefined);

  function follow({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    setOrigin(`${clientX - left}px ${clientY - top}px`);
  }

  return (
    <div
      onDoubleClick={origin ? () => setOrigin(undefined) : follow}
      onMouseMove={origin ? follow : undefined}
      style={{ ...fill, overflow: "hidden", cursor: origin ? "zoom-out" : "zoom-in" }}
    >
      <div style={{ ...fill, transformOrigin: origin, scale: origin ? doubleTapScale : 1 }}>
        {children}
      </div>
    </div>
  );
}

const fill = { position: "absolute", inset: 0, userSelect: "none" } as const;
