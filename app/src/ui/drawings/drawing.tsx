import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { useIsDark } from "../theme";
import { paints, subjects } from "./subjects";

export type DrawingName = keyof typeof subjects;

const day = { sky: "#F6E7CF", sun: "#F2B95C", hill: "#CFDFBE", lawn: "#A9C79B" };
const night = { sky: "#222E33", sun: "#E9E2C6", hill: "#2C4435", lawn: "#38573F" };

/** A subject on the lawn of a mango grove, seen through an arch: by day, or by night in the dark. */
export function Drawing({ name, width = 220 }: { name: DrawingName; width?: number }) {
  const { sky, sun, hill, lawn } = useIsDark() ? night : day;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 160) / 220} viewBox="0 0 220 160">
        <Path d="M22 146V92a88 88 0 0 1 176 0v54z" fill={sky} />
        <Circle cx={62} cy={48} r={12} fill={sun} />
        <Path d="M22 112q34-30 74-6t102-12v52H22z" fill={hill} />
        <Path d="M14 140q96-22 192 0a6 6 0 0 1-1 12H15a6 6 0 0 1-1-12z" fill={lawn} />
        <Path
          d="M180 138v-38m0 20l9-11"
          stroke={paints.wood}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M168 108a15 15 0 0 1-4-29 18 18 0 0 1 35-2 16 16 0 0 1-4 31z" fill={paints.leaf} />
        <Ellipse cx={171} cy={93} rx={3} ry={4} fill={paints.mango} />
        <Ellipse cx={184} cy={77} rx={3} ry={4} fill={paints.mango} />
        <Ellipse cx={196} cy={96} rx={3} ry={4} fill={paints.mango} />
        <Path d="M26 139a9 9 0 0 1 8-14 10 10 0 0 1 19 3 6 6 0 0 1 1 11z" fill={paints.leaf} />
        {subjects[name]}
      </Svg>
    </View>
  );
}
