// Each of these is sent to the browser as text, so none can use anything outside itself.

export function isDrawn(mayBeLoading: boolean) {
  // A list with more pages always ends in a spinner, which waits to be scrolled to.
  const spinners = [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")].filter(
    (spinner) => spinner.getBoundingClientRect().top < innerHeight,
  );
  const unfinished = [
    ...[...document.images].filter((image) => !image.complete && image.loading !== "lazy"),
    ...(mayBeLoading ? [] : spinners),
  ];
  return (
    document.querySelector("main") !== null &&
    document.fonts.status === "loaded" &&
    !unfinished.some((element) => element.checkVisibility({ visibilityProperty: true }))
  );
}

export function heightBelowFold() {
  const front = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const hidden = [...front.querySelectorAll("div")]
    .filter((box) => box.scrollHeight > box.clientHeight)
    .filter((box) => box.checkVisibility({ visibilityProperty: true }))
    .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
    .map((box) => box.scrollHeight - box.clientHeight);
  return Math.max(0, ...hidden);
}

/** Words and controls that pass the window's side or spill from their box, where nothing scrolls. */
export function sidewaysOverflow() {
  const elements = [...document.body.querySelectorAll<HTMLElement>("*:not(svg, svg *)")];
  const scrollers = elements.filter(
    (box) =>
      box.matches(".leaflet-container") ||
      (box.scrollWidth > box.clientWidth && /auto|scroll/.test(getComputedStyle(box).overflowX)),
  );
  return elements
    .filter((element) => {
      const hasWords = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
      if (!hasWords && !element.matches("button, input, textarea, a")) return false;
      if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
        return false;
      const { left, right } = element.getBoundingClientRect();
      const spills =
        hasWords &&
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== "ellipsis";
      const isOutside = left < -1 || right > innerWidth + 1;
      return spills || (isOutside && !scrollers.some((box) => box.contains(element)));
    })
    .map((element) => `Overflows sideways: ${element.ariaLabel ?? element.textContent}`);
}
