import { adjusted, object } from "@amrai/core/schema";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { useEffect } from "react";
import { discardFile } from "../../device/picked-files";
import type { PickedFile } from "../../device/services";
import { IdPhoto } from "../../shared/kyc/id-photo";
import { PickPhotos } from "../../ui/pick-photos";
import { Stack } from "../../ui/stack";

/** Any picked file passes here. The server judges it by its bytes. */
export const idPhoto = adjusted(object({}), (file) =>
  file.prefs({ allowUnknown: true }).messages({ "any.required": t("Add a photo of your ID.") }),
) as Schema<PickedFile>;

export function IdPhotoPicker({
  value,
  onChange,
}: {
  value?: PickedFile;
  onChange: (file: PickedFile) => void;
}) {
  // An ID stays on the phone no longer than the form shows it.
  const uri = value?.uri;
  useEffect(() => (uri ? () => discardFile({ uri }) : undefined), [uri]);
  return (
    <Stack gap={2}>
      {value && <IdPhoto uri={value.uri} />}
      <PickPhotos
        label={value ? t("Choose another photo") : t("Choose ID photo")}
        limit={1}
        purpose="id"
        onPicked={([file]) => file && onChange(file)}
      />
    </Stack>
  );
}
