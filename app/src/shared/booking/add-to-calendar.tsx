import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { serverNow } from "../../api/server-clock";
import { saveFile } from "../../device/save-file";
import { toast } from "../../device/toast";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { openOutside } from "../../ui/share";
import { Sheet } from "../../ui/sheet";
import { calendarFile, googleCalendarLink } from "./calendar-event";
import type { CalendarStay } from "./calendar-event";

export function AddToCalendar({ stay }: { stay: CalendarStay }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function addToGoogle() {
    openOutside(googleCalendarLink(stay));
    close();
  }

  async function save() {
    try {
      const bytes = new TextEncoder().encode(await calendarFile(stay, serverNow()));
      await saveFile({ name: "amrai-stay.ics", type: "text/calendar", bytes });
    } catch {
      toast.error("The calendar file couldn't be saved. Try again.");
    }
    close();
  }

  return (
    <>
      <ListRow icon={CalendarPlus} title="Add to calendar" onPress={() => setOpen(true)} />
      <Sheet title="Add to calendar" open={isOpen} onClose={close}>
        <Divided>
          <ListRow icon={CalendarDays} title="Google Calendar" onPress={addToGoogle} />
          <ListRow
            icon={Download}
            title="Apple, Outlook or another"
            subtitle="A calendar file to open there"
            onPress={save}
          />
        </Divided>
      </Sheet>
    </>
  );
}
