import { useState } from "react";
import type { ReactNode } from "react";
import { useToast } from "../device/toast";
import { lazy } from "../ui/lazy.web";
import { usePreloading } from "./screen-code.web";
import { takeReplies } from "./server-page.web";

const Toaster = lazy(
  async () => (await import("../ui/toaster.web")).Toaster,
  () => null,
);

export function Root({ children }: { children: ReactNode }) {
  const hasToasted = useToast(({ latest }) => latest !== undefined);
  useState(takeReplies);
  usePreloading();
  return (
    <>
      {children}
      {hasToasted && <Toaster />}
    </>
  );
}
