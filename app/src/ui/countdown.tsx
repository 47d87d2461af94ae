import { t } from "@amrai/core/translate";
import { formatDuration } from "@amrai/core/wording";
import Timer from "lucide-react-native/icons/timer";
import { useEffect, useEffectEvent } from "react";
import { useNow } from "../api/server-clock";
import { Pill } from "./pill";
import { Stack } from "./stack";

interface CountdownProps {
  until: string;
  /** Words around the time left. By default, "14:59 left". */
  describe?: (left: string) => string;
  onEnd?: () => void;
}

const urgentSeconds = 120;

/** Time left by the server's clock, whatever the device's says. */
export function Countdown({
  until,
  describe = (left) => t("{time} left", { time: left }),
  onEnd,
}: CountdownProps) {
  const seconds = Math.max(0, Math.ceil((Date.parse(until) - useNow(1000).getTime()) / 1000));
  const isOver = seconds === 0;
  const end = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (isOver) end();
  }, [isOver]);

  return (
    <Stack role="timer">
      <Pill
        icon={Timer}
        tone={seconds < urgentSeconds ? "danger" : "warning"}
        label={isOver ? t("Time is up") : describe(formatTimeLeft(seconds))}
      />
    </Stack>
  );
}

function formatTimeLeft(seconds: number) {
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) return formatDuration(minutes);
  return `${minutes}:${String(seconds % 60).padStart(2, "0")}`;
}
