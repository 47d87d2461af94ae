import { t, translated } from "@amrai/core/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState } from "react";
import type { CSSProperties } from "react";
import { IconButton } from "../../ui/button";
import type { PhotoStripProps } from "./photo-strip";

const arrows = translated(() => [
  { step: -1, side: "left", icon: ChevronLeft, label: t("Previous photo") },
  { step: 1, side: "right", icon: ChevronRight, label: t("Next photo") },
]);

/** The browser's own snapping, which measures nothing while a list scrolls. A mouse gets arrows. */
export function PhotoStrip({ pages, current, photoOn, onTurn }: PhotoStripProps) {
  const strip = useRef<HTMLDivElement>(null);
  const [hasMouse, setHasMouse] = useState(false);
  const turnBy = (step: number) =>
    strip.current?.scrollBy({ left: step * strip.current.clientWidth, behavior: "smooth" });
  return (
    <div
      aria-hidden
      style={styles.frame}
      // React reports no entry from something that has just left the page, such as a skeleton.
      onPointerOver={({ pointerType }) => {
        if (pointerType !== "mouse") return;
        setHasMouse(true);
        onTurn(current);
      }}
      onPointerLeave={() => setHasMouse(false)}
    >
      <div
        ref={strip}
        tabIndex={-1}
        style={styles.strip}
        onScroll={({ currentTarget: view }) =>
          onTurn(Math.round(view.scrollLeft / view.clientWidth))
        }
      >
        {pages.map((page) => (
          <div key={page} style={styles.page}>
            {photoOn(page)}
          </div>
        ))}
      </div>
      {hasMouse &&
        arrows
          .filter(({ step }) => pages.includes(current + step))
          .map(({ step, side, ...arrow }) => (
            // The card around it is a link, which the click must not follow.
            <div
              key={side}
              style={{ ...styles.arrow, [side]: 4 }}
              onClickCapture={(click) => click.preventDefault()}
            >
              <IconButton
                {...arrow}
                variant="floating"
                tabIndex={-1}
                onPress={() => turnBy(step)}
              />
            </div>
          ))}
    </div>
  );
}

// Not translated: CSS.
const styles = {
  frame: { position: "absolute", inset: 0 },
  strip: {
    display: "flex",
    height: "100%",
    overflow: "auto hidden",
    overscrollBehaviorX: "contain",
    scrollSnapType: "x mandatory",
    scrollbarWidth: "none",
  },
  page: { flex: "0 0 100%", scrollSnapAlign: "start", scrollSnapStop: "always" },
  arrow: { position: "absolute", top: "50%", translate: "0 -50%" },
} satisfies Record<string, CSSProperties>;
