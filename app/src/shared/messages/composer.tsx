import { messageLimits } from "@amrai/core/messages";
import { t } from "@amrai/core/translate";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import type { TextInputKeyPressEvent } from "react-native";
import { IconButton } from "../../ui/button";
import { readDraft, useDraft } from "../../ui/forms/drafts";
import { Icon } from "../../ui/icon";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { fonts, radius, space, touchSize, useColors, useIsWide } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { AddPhotos, PickedPhotos, useNewPhotos } from "../attachments/photo-field";
import { queueMessage } from "./outbox";
import type { ThreadAddress } from "./queries";
import { whyGuarded } from "./wording";

interface ComposerProps {
  to: ThreadAddress;
  guarded: boolean;
  onSend: () => void;
}

export function Composer({ to, guarded, onSend }: ComposerProps) {
  const colors = useColors();
  const isWide = useIsWide();
  const draft = `message:${to.id}`;
  const [text, setText] = useDraft(draft, "");
  const [isFocused, setFocused] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const photos = useNewPhotos();
  const excess = Array.from(text.trim()).length - messageLimits.characters;
  const canSend =
    (text.trim() !== "" || photos.ids.length > 0) && excess <= 0 && !photos.isUploading;

  function send() {
    // A second tap can come before the box has been drawn empty.
    if (!canSend || (readDraft(draft) ?? "") !== text) return;
    queueMessage({ to, text: text.trim(), photos: photos.uploaded });
    setText(undefined);
    photos.clear();
    onSend();
  }

  // At a desk Enter sends, and Shift with it starts a new line.
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <PickedPhotos photos={photos} />
      {excess > 0 && (
        <Text role="alert" variant="small" color="danger">
          {t("A message takes {limit} characters, and this has {excess} more.", {
            limit: messageLimits.characters,
            excess,
          })}
        </Text>
      )}
      <Row gap={2} align="flex-end">
        <IconButton
          icon={ImagePlus}
          color="muted"
          label={t("Attach photos")}
          disabled={photos.room === 0 || photos.isUploading}
          onPress={() => setPicking(true)}
          style={styles.attach}
        />
        <TextInput
          multiline
          {...Platform.select({ web: { rows: 1, onKeyPress: isWide ? sendOnEnter : undefined } })}
          aria-label={t("Message")}
          placeholder={t("Write a message")}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={(typed) => setText(typed || undefined)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.box,
            { color: colors.text, borderColor: isFocused ? colors.primary : colors.outline },
          ]}
        />
        <Touchable
          aria-label={t("Send")}
          disabled={!canSend}
          onPress={send}
          style={[styles.send, { backgroundColor: canSend ? colors.primary : colors.sunken }]}
        >
          <Icon icon={ArrowUp} size={22} color={canSend ? "onPrimary" : "muted"} />
        </Touchable>
      </Row>
      <Sheet title={t("Photos")} open={isPicking} onClose={() => setPicking(false)}>
        {guarded ? (
          <Text color="muted">{whyGuarded()}</Text>
        ) : (
          <AddPhotos photos={photos} onPicked={() => setPicking(false)} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  attach: { marginLeft: -space(2.5), marginRight: -space(1) },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize,
    maxHeight: 140,
    paddingHorizontal: space(4),
    paddingTop: 9,
    paddingBottom: 9,
    borderWidth: 1,
    borderRadius: touchSize / 2,
    fontFamily: fonts.regular,
    // Safari zooms the page in on any smaller field.
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
    // A phone's box grows with its text by itself.
    ...Platform.select<object>({ web: { fieldSizing: "content", lineHeight: 24 } }),
  },
  send: {
    width: touchSize,
    height: touchSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
