import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import { useState } from "react";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { cellAt } from "../../../device/drag";
import type { Drag, Point } from "../../../device/drag";
import { DragArea } from "../../../device/drag-area";
import { PhotoGrid } from "../../../shared/photos/photo-grid";
import { Photo } from "../../../ui/photo";
import { radius, shadows, useIsWide } from "../../../ui/theme";

interface DraggablePhotosProps extends ComponentProps<typeof PhotoGrid> {
  onReorder: (photos: StoredPhoto[]) => void;
}

/** The dragged photo follows the finger, and the others make room for it. */
export function DraggablePhotos({ photos, corner, onReorder }: DraggablePhotosProps) {
  const isWide = useIsWide();
  const [drag, setDrag] = useState<Drag>();

  function outcomeOf({ from, to, area }: Drag) {
    const grid = { ...area, count: photos.length };
    const placeAt = isWide ? placeInThrees : placeUnderCover;
    const lifted = photos[placeAt(from, grid)];
    return { lifted, order: lifted ? moved(photos, lifted, placeAt(to, grid)) : photos };
  }

  function drop(last?: Drag) {
    setDrag(undefined);
    const order = last ? outcomeOf(last).order : photos;
    if (order.some((photo, place) => photo !== photos[place])) onReorder(order);
  }

  const { lifted, order = photos } = drag ? outcomeOf(drag) : {};
  return (
    <DragArea onDrag={setDrag} onDrop={drop}>
      <PhotoGrid photos={order} corner={corner} liftedId={lifted?.id} />
      {drag && lifted && (
        <Photo
          photo={lifted}
          size="card"
          style={[styles.held, { left: drag.to.x, top: drag.to.y }]}
        />
      )}
    </DragArea>
  );
}

export function moved(photos: StoredPhoto[], photo: StoredPhoto, place: number): StoredPhoto[] {
  const others = photos.filter((other) => other !== photo);
  return [...others.slice(0, place), photo, ...others.slice(place)];
}

type Grid = Drag["area"] & { count: number };

function placeInThrees({ x, y }: Point, { width, height, count }: Grid) {
  const rows = Math.ceil(count / 3);
  return cellAt(rows, (y / height) * rows) * 3 + cellAt(3, (x / width) * 3);
}

/** The cover is as tall as two of the rows of pairs below it. */
function placeUnderCover({ x, y }: Point, { width, height, count }: Grid) {
  const rows = 2 + Math.floor(count / 2);
  const pair = cellAt(rows, (y / height) * rows) - 2;
  return pair < 0 ? 0 : 1 + pair * 2 + cellAt(2, (x / width) * 2);
}

const styles = StyleSheet.create({
  held: {
    position: "absolute",
    width: 144,
    height: 96,
    marginLeft: -72,
    marginTop: -64,
    borderRadius: radius.medium,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
});
