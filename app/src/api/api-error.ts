import type { ErrorReply } from "@amrai/core/contract/route";
import type { FieldErrors } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";

/** A request that did not succeed. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FieldErrors;

  constructor(
    /** 0 when no reply came. */
    readonly status: number,
    { code, message, fields = {} }: ErrorReply["error"],
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same request could succeed later, if only from an updated app. */
  get isTemporary(): boolean {
    return [0, 426, 429].includes(this.status) || this.status >= 500;
  }
}

const unexplained = () => t("Something went wrong. Try again.");

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : unexplained();

export const unreachable = (): ApiError =>
  new ApiError(0, {
    code: "unreachable",
    message: t("We can't reach Amrai. Check your connection and try again."),
  });

/** For a write with no reply. Its words stay true when a refresh then shows that it was done. */
export const noAnswer = (): ApiError =>
  new ApiError(0, {
    code: "unreachable",
    message: t("We got no answer. Check your connection and try again if this isn't done."),
  });

/** A proxy in front of the API answers with a page of its own, so the body may be anything. */
export function refusal(status: number, body: string): ApiError {
  try {
    const { error } = JSON.parse(body) as Partial<ErrorReply>;
    if (error?.message) return new ApiError(status, error);
  } catch {
    // Explained below, like any other body that is not ours.
  }
  return new ApiError(status, { code: "unexplained", message: unexplained() });
}
