import type { Dashboard } from "@amrai/core/contract/earnings";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { formatMonth, shortMonthName } from "@amrai/core/wording";
import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { Text } from "../../ui/text";
import { useColors } from "../../ui/theme";
import type { ColorName } from "../../ui/theme";

const leastMonthWidth = 46;
const gap = 12;

/** As many of the latest months as fit, each with its amount above its bar. */
export function MonthBars({ months }: Pick<Dashboard, "months">) {
  const colors = useColors();
  const [width, setWidth] = useState(280);
  const shown = months.slice(-Math.floor(width / leastMonthWidth));
  const monthWidth = Math.floor(width / shown.length);
  const highest = Math.max(1, ...shown.map(({ amount }) => amount));

  const caption = (words: string, color: ColorName) => (
    <Text
      variant="caption"
      color={color}
      align="center"
      maxFontSizeMultiplier={1.1}
      style={{ width: monthWidth, maxWidth: monthWidth, flexShrink: 0 }}
    >
      {words}
    </Text>
  );
  const bars = shown.map(({ month, amount }) => ({
    // An empty month keeps a sliver, so that the row of months still reads as a chart.
    value: Math.max(2, (amount / highest) * 100),
    frontColor: amount > 0 ? colors.primary : colors.border,
    topLabelComponent: () => caption(amount > 0 ? formatRupeesShort(amount) : "", "text"),
    labelComponent: () => caption(shortMonthName(month), "muted"),
  }));
  const spoken = shown.map(({ month, amount }) => `${formatMonth(month)} ${formatRupees(amount)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t("Earnings by month: {months}", { months: spoken.join(", ") })}
      style={{ height: 190, overflow: "hidden" }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <BarChart
        data={bars}
        width={width}
        height={150}
        maxValue={116}
        barWidth={monthWidth - gap}
        spacing={gap}
        initialSpacing={gap / 2}
        endSpacing={0}
        barBorderTopLeftRadius={8}
        barBorderTopRightRadius={8}
        hideRules
        hideYAxisText
        disableScroll
        disablePress
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
      />
    </View>
  );
}
