import { useEffect, useRef } from "react";
import type { PointerEvent } from "react";
import { holdMs, slop } from "./drag";
import type { DragAreaProps, Point } from "./drag";

interface Press {
  from: Point;
  isDrag: boolean;
  holding?: number;
}

/** Gesture Handler's web build can't stop a page from scrolling after a hold, so this uses pointer events. */
export function DragArea({ onDrag, onDrop, children }: DragAreaProps) {
  const element = useRef<HTMLDivElement>(null);
  const press = useRef<Press>(undefined);

  useEffect(() => {
    const listening = new AbortController();
    const claim = (event: Event) => {
      if (press.current?.isDrag && event.cancelable) event.preventDefault();
    };
    // React's own touch listeners are passive, and so can't prevent scrolling.
    for (const type of ["touchmove", "contextmenu"]) {
      element.current?.addEventListener(type, claim, { passive: false, signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  function begin(event: PointerEvent) {
    end();
    if (!event.isPrimary || event.button !== 0) return;
    const { to, area } = measure(event);
    const started: Press = { from: to, isDrag: false };
    press.current = started;
    if (event.pointerType === "mouse") return;
    started.holding = window.setTimeout(() => {
      started.isDrag = true;
      onDrag({ from: to, to, area });
    }, holdMs);
  }

  function follow(event: PointerEvent) {
    if (!press.current) return;
    if (event.buttons === 0) return end();
    const { from, isDrag, holding } = press.current;
    const { to, area } = measure(event);
    if (!isDrag) {
      const [across, down] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
      if (Math.max(across, down) < slop) return;
      if (down > across && event.pointerType !== "mouse") return end();
      clearTimeout(holding);
      press.current.isDrag = true;
    }
    event.currentTarget.setPointerCapture(event.pointerId);
    onDrag({ from, to, area });
  }

  const wasDrag = useRef(false);
  function end(lift?: PointerEvent) {
    const ended = press.current;
    press.current = undefined;
    wasDrag.current = Boolean(ended?.isDrag);
    clearTimeout(ended?.holding);
    if (ended?.isDrag) onDrop?.(lift && { from: ended.from, ...measure(lift) });
  }

  return (
    <div
      ref={element}
      style={grip}
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={end}
      onPointerCancel={() => end()}
      onDragStart={(event) => event.preventDefault()}
      onTouchEnd={(event) => {
        // Otherwise a hold that never moved ends in a click.
        if (wasDrag.current && event.cancelable) event.preventDefault();
      }}
    >
      {children}
    </div>
  );
}

function measure({ currentTarget, clientX, clientY }: PointerEvent) {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { to: { x: clientX - left, y: clientY - top }, area: { width, height } };
}

const grip = {
  position: "relative",
  touchAction: "pan-y pinch-zoom",
  userSelect: "none",
  WebkitUserSelect: "none",
  WebkitTouchCallout: "none",
} as const;
