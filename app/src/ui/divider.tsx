import { Children, Fragment, isValidElement } from "react";
import { View } from "react-native";
import { Stack } from "./stack";
import type { StackProps } from "./stack";
import { useColors } from "./theme";

export function Divider() {
  return <View style={{ height: 1, alignSelf: "stretch", backgroundColor: useColors().border }} />;
}

/** A stack with a line between each child and the next. */
export function Divided({ children, ...rest }: StackProps) {
  return (
    <Stack {...rest}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Stack>
  );
}
