import { getTripPage, sendRsvp } from "@amrai/core/contract/trip-pages";
import type { Rsvp, TripPage } from "@amrai/core/contract/trip-pages";
import { id as anId } from "@amrai/core/fields";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import { useEffect, useEffectEvent, useState } from "react";
import { keyOf, useApiMutation, useApiQuery } from "../../../api/queries";
import { queryClient } from "../../../api/query-client";
import type { ScreenParams } from "../../../navigation/params";
import { useNav } from "../../../navigation/use-nav";
import { AddToCalendar } from "../../../shared/booking/add-to-calendar";
import { Arrival, withTown } from "../../../shared/booking/arrival";
import { BalanceCard } from "../../../shared/booking/balance-card";
import { HouseRules } from "../../../shared/property/house-rules";
import { StayTimes } from "../../../shared/stay/stay-times";
import { Avatar } from "../../../ui/avatar";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { Divided } from "../../../ui/divider";
import { useDraft } from "../../../ui/forms/drafts";
import { ListRow } from "../../../ui/list-row";
import { Notice } from "../../../ui/notice";
import { Photo } from "../../../ui/photo";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Section } from "../../../ui/section";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { radius, useIsWide } from "../../../ui/theme";
import { whileOthersAnswer } from "../queries";
import { useFriend } from "../use-friend";
import { describeHeads, GuestList, ShareAmount } from "./guest-list";
import { PayShare } from "./pay-share";
import type { Visit } from "./pay-share";
import { RepayButton } from "./repay-button";
import { RsvpSheet } from "./rsvp-sheet";

export function TripPageScreen({ token, spareKey }: ScreenParams["TripPage"]) {
  const friend = useFriend();
  const [isAnswering, setAnswering] = useState(false);
  const { visit, onNotMe } = useVisit({ params: { token }, headers: friend.headers }, spareKey);
  const query = useApiQuery(getTripPage, visit, { ...whileOthersAnswer, keepOffline: true });
  const send = useApiMutation(sendRsvp, {
    onSuccess: (page) => void queryClient.setQueryData(keyOf(getTripPage, visit), page),
  });

  async function answer(body: Rsvp) {
    friend.remember(body.name);
    await send.mutateAsync({ ...visit, body });
    setAnswering(false);
  }

  return (
    <QueryScreen title={t("Trip page")} query={query}>
      {(page) => (
        <>
          <PageForFriends {...{ page, visit, onNotMe }} onAnswer={() => setAnswering(true)} />
          {isAnswering && (
            <RsvpSheet
              token={token}
              earlier={page.you ?? { name: friend.name, heads: 1 }}
              onAnswer={answer}
              onClose={() => setAnswering(false)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

/**
 * A device with no answer of its own takes the one that a friend's own link opens. The link's key
 * moves from the address to the device, so that passing the address on gives nothing away.
 */
function useVisit(own: Visit, inLink: string | undefined): Pick<PageProps, "visit" | "onNotMe"> {
  const nav = useNav();
  const [kept, keep] = useDraft<string | undefined>(`spare-key:${own.params.token}`, undefined);
  const given = validate(anId, inLink).fields ? undefined : inLink;
  const move = useEffectEvent(() => {
    keep(given);
    nav.setParams({ spareKey: undefined });
  });
  useEffect(() => {
    if (given) move();
  }, [given]);
  const key = given ?? kept;
  const { data } = useApiQuery(getTripPage, own, { enabled: key !== undefined, keepOffline: true });
  if (!key || data?.you) return { visit: own };
  return { visit: { ...own, headers: { "friend-key": key } }, onNotMe: () => keep(undefined) };
}

interface PageProps {
  page: TripPage;
  visit: Visit;
  onAnswer: () => void;
  /** Present where the answer came by a friend's own link. */
  onNotMe?: () => void;
}

function PageForFriends(props: PageProps) {
  const { page, onAnswer, onNotMe } = props;
  const { you, organiserName, message, cost } = page;
  const isWide = useIsWide();
  const arrival = withTown(page.arrival, page.town);
  return (
    <Screen title={t("{name} invites you", { name: organiserName })} footer={nextStep(props)}>
      <Stack gap={3}>
        <Photo
          photo={page.cover}
          size="card"
          style={{ aspectRatio: isWide ? 2.6 : 1.6, borderRadius: radius.large }}
        />
        <Stack>
          <Text variant="title">{page.propertyName}</Text>
          <Text color="muted">{page.town}</Text>
        </Stack>
        {you && <YourAnswer {...{ you, organiserName, onNotMe }} onChange={onAnswer} />}
        <StayTimes {...page} />
        {message !== null && (
          <Card tone="accent" gap={1}>
            <Text variant="caption" color="accent">
              {t("From {name}", { name: organiserName })}
            </Text>
            <Text selectable>{message}</Text>
          </Card>
        )}
      </Stack>
      <Divided gap={6}>
        <Arrival arrival={arrival}>
          <AddToCalendar stay={{ ...page, ...arrival }} />
        </Arrival>
        <Stack gap={4}>
          <GuestList group={page} organiser={organiserName}>
            {page.friends.map(({ id, name, heads, share }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={id === you?.id ? t("{name} (you)", { name }) : name}
                subtitle={describeHeads(heads)}
                trailing={<ShareAmount amount={share} />}
              />
            ))}
          </GuestList>
          {/* Below the shares, so that no friend takes the whole balance for their own. */}
          {cost?.balance && (
            <BalanceCard
              {...cost.balance}
              total={cost.total}
              note={t("{name} has paid an advance. Each share goes straight to the booking.", {
                name: organiserName,
              })}
            />
          )}
        </Stack>
        {(page.rules !== "" || page.partyRules) && (
          <Section title={t("House rules")}>
            <HouseRules {...page} />
          </Section>
        )}
      </Divided>
    </Screen>
  );
}

function nextStep({ page, visit, onAnswer }: PageProps) {
  const { you } = page;
  if (!you) return <Button label={t("Say if you're coming")} onPress={onAnswer} />;
  if (you.toBooking) return <PayShare {...{ page, you, visit }} />;
  const { toOrganiser = you.due, upiLink } = you;
  return upiLink !== null && <RepayButton payee={page} due={toOrganiser} link={upiLink} />;
}

interface YourAnswerProps extends Pick<PageProps, "onNotMe"> {
  you: NonNullable<TripPage["you"]>;
  organiserName: string;
  onChange: () => void;
}

function YourAnswer(props: YourAnswerProps) {
  const { name, heads } = props.you;
  const title =
    [t("You can't come"), t("You're coming")][heads] ??
    t("{count} of you are coming", { count: heads });
  return (
    <Notice tone={heads > 0 ? "success" : "neutral"} title={title} message={describeShare(props)}>
      <Button small variant="link" label={t("Change your answer")} onPress={props.onChange} />
      {props.onNotMe && (
        <Button
          small
          variant="link"
          label={t("I'm not {name}", { name })}
          onPress={props.onNotMe}
        />
      )}
    </Notice>
  );
}

function describeShare({ you, organiserName: name }: YourAnswerProps) {
  const { share, paid = 0, repaid, due, toBooking = 0, toOrganiser = due } = you;
  if (due < 0) {
    return t("You have paid {amount} more than your share, which {name} owes you.", {
      amount: formatRupees(-due),
      name,
    });
  }
  if (share === 0) return t("{name} can see your answer.", { name });
  const yours = { share: formatRupees(share) };
  if (due === 0) {
    return repaid > 0
      ? t("Your share is {share}, and {name} has marked it as paid.", { ...yours, name })
      : t("You have paid your share of {share}. Your receipt comes by email.", yours);
  }
  if (toOrganiser > 0 && (toBooking > 0 || paid > 0)) {
    return t("Your share is {share}, of which you owe {name} {amount} directly.", {
      ...yours,
      name,
      amount: formatRupees(toOrganiser),
    });
  }
  return due < share
    ? t("Your share is {share}, with {amount} still to pay.", {
        ...yours,
        amount: formatRupees(due),
      })
    : t("Your share is {share}.", yours);
}
