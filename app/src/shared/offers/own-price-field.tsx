import { formatRupees, parseRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { Input } from "../../ui/forms/input";

interface OwnPriceFieldProps {
  /** Unknown while a quote loads, or is refused. */
  listedPrice: Paise | undefined;
  initial?: Paise;
  /** Why the server refuses the price. */
  error: string | undefined;
  /** Gives nothing for an empty field, and for unclear text 0, which no quote takes. */
  onChange: (price: Paise | undefined) => void;
}

/** An owner's price for a whole stay, in an offer or a change. */
export function OwnPriceField({ listedPrice, initial, error, onChange }: OwnPriceFieldProps) {
  const [text, setText] = useState(initial ? asTyped(initial) : "");
  const [isTyping, setTyping] = useState(false);
  const isUnclear = text.trim() !== "" && !parseRupees(text);
  const problem = isUnclear ? t("Enter an amount, like 8,000.") : error;
  const listed = listedPrice && formatRupees(listedPrice);
  return (
    <Input
      label={t("Your price for the whole stay")}
      prefix="₹"
      inputMode="decimal"
      placeholder={listedPrice ? asTyped(listedPrice) : undefined}
      // Every price is too low until its last digits are typed, and that is no error yet.
      error={isTyping ? undefined : problem}
      hint={
        problem ??
        (listed
          ? t(
              "With cleaning and add-ons, before our service fee. Your usual prices come to {amount}.",
              { amount: listed },
            )
          : t("With cleaning and add-ons, before our service fee."))
      }
      value={text}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      onChangeText={(typed) => {
        setText(typed);
        onChange(typed.trim() ? (parseRupees(typed) ?? 0) : undefined);
      }}
    />
  );
}

const asTyped = (amount: Paise) => formatRupees(amount).replace(/^₹|\.00$/g, "");
