import { logo } from "@amrai/core/look";
import Svg, { Path } from "react-native-svg";
import { Row } from "./stack";
import { Text } from "./text";

/** An amrai is a mango grove. */
export function Wordmark({ size = 24 }: { size?: number }) {
  // Not translated: the brand.
  return (
    <Row accessible role="img" aria-label="Amrai" gap={1.5}>
      <Svg width={size * 1.25} height={size * 1.25} viewBox="0 0 32 32">
        {logo.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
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
