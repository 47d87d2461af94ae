import Svg, { Path } from "react-native-svg";
import { paints } from "./drawings/subjects";
import { Row } from "./stack";
import { Text } from "./text";

/** An amrai is a mango grove. */
export function Wordmark({ size = 24 }: { size?: number }) {
  return (
    <Row accessible role="img" aria-label="Amrai" gap={1.5}>
      <Svg width={size * 1.25} height={size * 1.25} viewBox="0 0 32 32">
        <Path d="M17 8c8 0 11 7 9 13S16 31 9 30c-4-1-3-4-1-7s-1-15 9-15z" fill={paints.mango} />
        <Path d="M17 9C15 2 8 0 2 3c3 6 9 8 15 6z" fill={paints.leaf} />
      </Svg>
      <Text
        weight="bold"
        color="primary"
        style={{ fontSize: size, lineHeight: size * 1.4, letterSpacing: -size / 40 }}
      >
        amrai
      </Text>
    </Row>
  );
}
