import { object, oneOf } from "../schema";
import { route } from "./route";

const healthy = object({ status: oneOf(["ok"]) });

export const checkLiveness = route({
  method: "GET",
  path: "/health/live",
  summary: "The process is running",
  access: "anyone",
  reply: healthy,
});

export const checkReadiness = route({
  method: "GET",
  path: "/health/ready",
  summary: "The process can reach its database",
  access: "anyone",
  reply: healthy,
});
