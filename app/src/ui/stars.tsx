import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import Star from "lucide-react-native/icons/star";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { space } from "./theme";
import { Touchable } from "./touchable";

const scale = [1, 2, 3, 4, 5];

/** One review's stars. */
export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={t("{stars} out of 5 stars", { stars: value })} gap={0.5}>
      {scale.map((star) => (
        <OneStar key={star} size={size} lit={star <= Math.round(value)} />
      ))}
    </Row>
  );
}

/** A property's average, as "★ 4.8 (12)", or "New" before its first review. */
export function Rating({ average, count }: { average: number; count: number }) {
  const spoken =
    count > 0
      ? t("Rated {average} from {count, plural, one {# review} other {# reviews}}", {
          average: average.toFixed(1),
          count,
        })
      : t("No reviews yet");
  return (
    <Row accessible role="img" aria-label={spoken} gap={1}>
      <OneStar size={14} lit />
      <Text variant="label">{count > 0 ? average.toFixed(1) : t("New|of a farmhouse")}</Text>
      {count > 0 && <Text variant="small" color="muted">{`(${count})`}</Text>}
    </Row>
  );
}

export function StarPicker(props: {
  value: number | undefined;
  onChange: (stars: number) => void;
}) {
  return (
    <Row role="radiogroup" aria-label={t("Your rating")} style={{ marginHorizontal: -space(1.5) }}>
      {scale.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={howMany.stars(star)}
          aria-checked={star === props.value}
          onPress={() => props.onChange(star)}
          style={{ padding: space(1.5) }}
        >
          <OneStar size={38} lit={star <= (props.value ?? 0)} />
        </Touchable>
      ))}
    </Row>
  );
}

function OneStar({ size, lit }: { size: number; lit: boolean }) {
  return <Icon icon={Star} size={size} color={lit ? "accent" : "outline"} filled={lit} />;
}
