import { copyListing } from "@amrai/core/contract/listings";
import { may } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import Copy from "lucide-react-native/icons/copy";
import { useApiMutation } from "../../../api/queries";
import { toast } from "../../../device/toast";
import { useNav } from "../../../navigation/use-nav";
import { Card } from "../../../ui/card";
import { Chip } from "../../../ui/chips";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/theme";
import { showListing, useOwnListings } from "../queries";

const mostOffered = 6;

/** Lets an owner's next farm start from one that they have already listed. */
export function CopyOffer() {
  const nav = useNav();
  const copy = useApiMutation(copyListing, {
    onSuccess(listing) {
      showListing(listing);
      toast.success(t("Copied. Give it a name, a location and photos of its own."));
      nav.replace("ListingStep", { id: listing.id, step: "basics" });
    },
  });
  const originals = (useOwnListings().data?.items ?? [])
    .filter(({ status, role = "owner" }) => status !== "draft" && may(role, "copy_listing"))
    .slice(-mostOffered);
  if (originals.length === 0) return null;
  return (
    <Card tone="success" gap={1}>
      <Text variant="strong">{t("Start from a copy")}</Text>
      <Text variant="small">{t("It brings the prices, seasons, rules, slots and add-ons.")}</Text>
      <Row wrap style={{ columnGap: space(2) }}>
        {originals.map(({ id, name }) => (
          <Chip
            key={id}
            icon={Copy}
            label={name}
            aria-label={t("Copy {name}", { name })}
            disabled={copy.isPending}
            style={{ maxWidth: "100%" }}
            onPress={() => copy.mutate({ params: { id } })}
          />
        ))}
      </Row>
    </Card>
  );
}
