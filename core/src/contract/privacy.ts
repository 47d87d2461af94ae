import { route } from "./route";

export const downloadMyData = route({
  method: "GET",
  path: "/v1/me/data",
  summary: "Download everything that we hold about you",
  access: "account",
  produces: "application/json",
});

export const deleteMe = route({
  method: "DELETE",
  path: "/v1/me",
  summary: "Delete your account. Refused while a confirmed stay is ahead or under way",
  access: "account",
});
