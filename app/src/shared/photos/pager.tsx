import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { ReactNode, Ref } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";

export interface PagerControls {
  turnTo: (index: number) => void;
}

interface PagerProps<Photo> {
  photos: Photo[];
  index: number;
  onTurn: (index: number) => void;
  /** A swipe then turns no page. */
  locked?: boolean;
  ref?: Ref<PagerControls>;
  children: (photo: Photo, index: number) => ReactNode;
}

/** Photos to swipe through. Only the one in view and its neighbours are loaded. */
export function Pager<Photo extends { id: string }>(props: PagerProps<Photo>) {
  const { photos, index, onTurn, locked, ref, children } = props;
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const turnTo = (page: number) => scroller.current?.scrollTo({ x: page * width, animated: false });
  useImperativeHandle(ref, () => ({ turnTo }));

  // The first page needs no scrolling, which would make a browser lay the whole screen out early.
  const keepPlace = () => (index > 0 ? turnTo(index) : undefined);
  const onResize = useEffectEvent(keepPlace);
  useEffect(() => onResize(), [width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      scrollEnabled={!locked}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      // A covered screen measures nothing on the web, and must keep its place.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onContentSizeChange={keepPlace}
      onScroll={({ nativeEvent }) => {
        const page = Math.round(nativeEvent.contentOffset.x / width);
        if (photos[page]) onTurn(page);
      }}
    >
      {photos.map((photo, page) => (
        <View key={photo.id} style={{ width, height: "100%" }}>
          {Math.abs(page - index) <= 1 && children(photo, page)}
        </View>
      ))}
    </ScrollView>
  );
}
