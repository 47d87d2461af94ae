import { t } from "@amrai/core/translate";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import type { ChoicesProps } from "../choice";
import { Divided } from "../divider";
import { Icon } from "../icon";
import { ListRow } from "../list-row";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { Input, PickerButton } from "./input";

const mostWithoutSearch = 10;

/** Choose one of many, in a sheet. */
export function Select<T extends string | number>(
  props: ChoicesProps<T> & { placeholder?: string },
) {
  const { label, options, value, onChange, placeholder } = props;
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const isLong = options.length > mostWithoutSearch;
  const wanted = typed.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(wanted));
  const close = () => {
    setOpen(false);
    setTyped("");
  };
  return (
    <>
      <PickerButton
        {...{ label, placeholder }}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={label} tall={isLong}>
        {isLong && (
          <Input
            hideLabel
            label={t("Search")}
            placeholder={t("Search")}
            icon={Search}
            value={typed}
            onChangeText={setTyped}
          />
        )}
        {matches.length === 0 && <Text color="muted">{t("Nothing matches that.")}</Text>}
        <Divided role="radiogroup" aria-label={label}>
          {matches.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.hint}
              icon={option.icon}
              disabled={option.disabled}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
        </Divided>
      </Sheet>
    </>
  );
}
