import { friendName } from "@amrai/core/contract/friends";
import type { SharedShortlist } from "@amrai/core/contract/shortlists";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import Share from "lucide-react-native/icons/share-2";
import { usePageTitle } from "../../../navigation/use-nav";
import { Button } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { shareLink } from "../../../ui/share";
import { Sheet } from "../../../ui/sheet";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { space, useIsWide } from "../../../ui/theme";
import { FriendNameField } from "../friend-name-field";
import { useShortlists } from "../queries";
import { CandidateCard } from "./candidate-card";
import { describePlan } from "./describe-plan";
import { ManageShortlist } from "./manage-shortlist";
import { useVoting } from "./use-voting";
import type { Voting } from "./use-voting";

export function VotingScreen({ token }: { token: string }) {
  const voting = useVoting(token);
  usePageTitle(voting.query.data?.title);
  return (
    <QueryScreen title={t("Shortlist")} width="wide" query={voting.query}>
      {(shortlist) => <Ballot {...{ token, shortlist, voting }} />}
    </QueryScreen>
  );
}

function Ballot({
  token,
  shortlist,
  voting,
}: {
  token: string;
  shortlist: SharedShortlist;
  voting: Voting;
}) {
  const { title, places, organiserName } = shortlist;
  const isWide = useIsWide();
  const own = useShortlists().data?.items.find((each) => each.token === token);
  const share = () =>
    shareLink({
      message: t("{title}: where shall we go? Vote here.", { title }),
      path: `/shortlists/${token}`,
    });
  return (
    <Screen
      title={own ? t("Your shortlist") : t("{name}'s shortlist", { name: organiserName })}
      width="wide"
      actions={own && <ManageShortlist id={own.id} voters={shortlist.voters} />}
      footer={
        own && (
          <Button
            label={t("Share the link")}
            icon={Share}
            onPress={share}
            style={isWide && { alignSelf: "flex-end" }}
          />
        )
      }
      onRefresh={voting.query.refetch}
    >
      <Stack gap={0.5}>
        <Text variant="title">{title}</Text>
        <Text weight="medium">{describePlan(shortlist)}</Text>
        <Text variant="small" color="muted">
          {t("Vote for every place you like. Totals are live, with all fees included.")}
        </Text>
      </Stack>
      <Row wrap align="stretch" style={{ margin: -space(2.5) }}>
        {places.map((place) => (
          <Stack key={place.id} padding={2.5} style={{ width: isWide ? "33.33%" : "100%" }}>
            <CandidateCard {...{ place, shortlist, voting }} />
          </Stack>
        ))}
      </Row>
      {places.length === 0 && (
        <EmptyState
          drawing="signpost"
          title={t("These places are no longer listed")}
          message={
            own
              ? t("You can add others to the shortlist.")
              : t("{name} can add others to the shortlist.", { name: organiserName })
          }
        />
      )}
      {voting.needsName && <NameSheet voting={voting} />}
    </Screen>
  );
}

const named = object({ name: friendName });

function NameSheet({ voting: { usualName, voteAs, giveUp } }: { voting: Voting }) {
  const form = useForm(named, {
    defaults: { name: usualName },
    draft: "voter",
    resumesSilently: true,
    onSubmit: ({ name }) => voteAs(name),
  });
  return (
    <Sheet
      open
      onClose={giveUp}
      title={t("Who's voting?")}
      footer={<SubmitButton form={form} label={t("Add my vote")} />}
    >
      <FriendNameField form={form} name="name" />
    </Sheet>
  );
}
