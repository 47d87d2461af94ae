import { Circle, G, Path, Rect } from "react-native-svg";

export const paints = {
  leaf: "#3F7D55",
  deep: "#1F5A3D",
  clay: "#C9603A",
  darkClay: "#A8431C",
  mango: "#F2B03F",
  paper: "#FFFBF2",
  shade: "#E6D8BE",
  wood: "#7C5A3E",
  water: "#BFE0E6",
};

const { leaf, deep, clay, darkClay, mango, paper, shade, wood, water } = paints;

const box = (x: number, y: number, width: number, height: number) => ({ x, y, width, height });

const line = (stroke: string, strokeWidth: number) =>
  ({ stroke, strokeWidth, fill: "none", strokeLinecap: "round", strokeLinejoin: "round" }) as const;

export const subjects = {
  farmhouse: (
    <G>
      <Rect {...box(66, 92, 80, 48)} fill={paper} />
      <Rect {...box(66, 94, 80, 6)} fill={shade} />
      <Path d="M56 95l22-31h56l22 31z" fill={clay} />
      <Path d="M88 68l-9 24m27-24v24m18-24l9 24" {...line(darkClay, 1.5)} />
      <Path d="M97 140v-23a9 9 0 0 1 18 0v23z" fill={deep} />
      <Path d="M74 125v-10a7 7 0 0 1 14 0v10zm50 0v-10a7 7 0 0 1 14 0v10z" fill={mango} />
      <Rect {...box(61, 138, 90, 5)} rx={2.5} fill={shade} />
    </G>
  ),
  search: (
    <G>
      <Path d="M124 113l23 25" {...line(wood, 10)} />
      <Circle cx={102} cy={88} r={33} fill={water} stroke={leaf} strokeWidth={7} />
      <Rect {...box(89, 86, 26, 18)} fill={paper} />
      <Path d="M83 88l19-18 19 18z" fill={clay} />
      <Path d="M98 104v-7a4 4 0 0 1 8 0v7z" fill={deep} />
    </G>
  ),
  heart: (
    <G>
      <Path d="M108 142v-34" {...line(leaf, 4)} />
      <Path d="M108 135q-20 1-23-16 19-2 23 16zm0-5q3-17 22-15-3 17-22 15z" fill={leaf} />
      <Path d="M108 112C60 82 82 42 108 66c26-24 48 16 0 46z" fill={clay} />
      <Path d="M87 78q0-9 8-10" {...line(paper, 3)} />
    </G>
  ),
  trips: (
    <G>
      <Path d="M94 84v-9q0-5 5-5h16q5 0 5 5v9" {...line(wood, 5)} />
      <Rect {...box(67, 82, 80, 58)} rx={10} fill={clay} />
      <Path d="M80 82h7v58h-7zm47 0h7v58h-7z" fill={darkClay} />
      <Circle cx={102} cy={103} r={9} fill={paper} />
      <Path d="M102 120l17-4 3 11-17 4z" fill={mango} />
    </G>
  ),
  inbox: (
    <G>
      <Path d="M68 96l40-30 40 30v40H68z" fill={darkClay} />
      <Rect {...box(79, 62, 58, 60)} rx={5} fill={paper} />
      <Path d="M90 76h22" {...line(leaf, 4)} />
      <Path d="M90 87h36m-36 10h36" {...line(shade, 4)} />
      <Path d="M68 96l40 22 40-22v40q0 6-6 6H74q-6 0-6-6z" fill={clay} />
    </G>
  ),
  calendar: (
    <G>
      <Rect {...box(70, 66, 76, 75)} rx={9} fill={paper} />
      <Path d="M70 87V75q0-9 9-9h58q9 0 9 9v12z" fill={clay} />
      <Path d="M89 60v12m38-12v12" {...line(wood, 5)} />
      <Path d="M84 100h1m15 0h1m15 0h1m15 0h1m-49 14h1m-1 14h1m15 0h1m15 0h1" {...line(shade, 7)} />
      <Path d="M100 114h33" {...line(leaf, 9)} />
    </G>
  ),
  money: (
    <G>
      <Path d="M94 80L85 61q21-8 42 0l-9 19c34 22 34 62-12 62S60 102 94 80z" fill={clay} />
      <Path d="M92 80h28" {...line(mango, 5)} />
      <Path d="M97 100h19m-19 7h19m-16-7c13 0 13 15-2 15l13 13" {...line(paper, 3)} />
      <Path d="M140 140h16m-14-7h16m-18-7h16" {...line(mango, 6)} />
    </G>
  ),
  reviews: (
    <G>
      <Path
        d="M80 60h56q14 0 14 14v34q0 14-14 14h-30l-20 18v-18h-6q-14 0-14-14V74q0-14 14-14z"
        fill={paper}
      />
      <Path d="M108 72l6 13 14 2-10 10 2 14-12-7-12 7 2-14-10-10 14-2z" fill={mango} />
    </G>
  ),
  done: (
    <G>
      <Rect {...box(76, 60, 64, 81)} rx={8} fill={paper} />
      <Rect {...box(94, 54, 28, 12)} rx={5} fill={clay} />
      <Circle cx={108} cy={95} r={18} fill={leaf} />
      <Path d="M99 95l7 7 11-13" {...line(paper, 4)} />
      <Path d="M92 126h32" {...line(shade, 4)} />
    </G>
  ),
  people: (
    <G>
      <Path d="M58 141v-10a17 17 0 0 1 34 0v10z" fill={mango} />
      <Path d="M122 141v-10a17 17 0 0 1 34 0v10z" fill={paper} />
      <Path d="M86 143v-19a21 21 0 0 1 42 0v19z" fill={clay} />
      <Path d="M75 101h.1M139 101h.1" {...line(wood, 20)} />
      <Circle cx={107} cy={88} r={12} fill={wood} />
      <Path d="M82 46l14 5-11 10zm39 7l14-4-3 15z" fill={clay} />
      <Path d="M101 53h15l-8 13zm39-6l13-7 1 15z" fill={leaf} />
    </G>
  ),
  door: (
    <G>
      <Path d="M70 141V88a38 38 0 0 1 76 0v53z" fill={paper} />
      <Path d="M80 141V89a28 28 0 0 1 56 0v52z" fill={clay} />
      <Path d="M108 62v78" {...line(darkClay, 2)} />
      <Path d="M101 110h.1m14 0h.1" {...line(mango, 6)} />
      <Path d="M82 82q13 14 26 0 13 14 26 0" {...line(mango, 5)} strokeDasharray="0.1 6" />
      <Rect {...box(64, 139, 88, 6)} rx={3} fill={shade} />
    </G>
  ),
  offline: (
    <G>
      <Path d="M82 120a20 20 0 0 1-2-40 27 27 0 0 1 52-3 22 22 0 0 1-2 43z" fill={paper} />
      <Path d="M89 91q17-15 34 0m-26 9q9-8 18 0m-9 9h.1" {...line(leaf, 4)} />
      <Path d="M90 76l33 36" {...line(clay, 4)} />
    </G>
  ),
  signpost: (
    <G>
      <Path d="M106 141V56" {...line(wood, 7)} />
      <Path d="M82 63h52l13 12-13 12H82z" fill={clay} />
      <Path d="M130 93l-51 5-12 13 14 11 51-5z" fill={paper} />
      <Path d="M93 75h34" {...line(paper, 3)} />
      <Path d="M87 109l33-3" {...line(shade, 3)} />
    </G>
  ),
};
