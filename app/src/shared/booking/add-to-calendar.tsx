import { t } from "@amrai/core/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState } from "react";
import { toast } from "../../device/toast";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { openOutside } from "../../ui/share";
import { Sheet } from "../../ui/sheet";
import { googleCalendarLink } from "./calendar-event";
import type { CalendarStay } from "./calendar-event";
import { ownCalendar } from "./own-calendar";

export function AddToCalendar({ stay }: { stay: CalendarStay }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function addToGoogle() {
    openOutside(googleCalendarLink(stay));
    close();
  }

  function addToOwn() {
    ownCalendar.add(stay).catch(() => toast.error(ownCalendar.failure));
    close();
  }

  return (
    <>
      <ListRow icon={CalendarPlus} title={t("Add to calendar")} onPress={() => setOpen(true)} />
      <Sheet title={t("Add to calendar")} open={isOpen} onClose={close}>
        <Divided>
          <ListRow icon={CalendarDays} title={t("Google Calendar")} onPress={addToGoogle} />
          <ListRow {...ownCalendar.row} onPress={addToOwn} />
        </Divided>
      </Sheet>
    </>
  );
}
