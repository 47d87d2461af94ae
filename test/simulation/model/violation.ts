const promises = {
  nights: "No night is sold twice",
  books: "The ledger agrees with the gateway",
  once: "Nothing is paid twice",
  moves: "Every status change is a legal move",
  inbox: "Each person concerned is told once",
  answers: "The API answers as the rules say",
  accounted: "Every rupee is accounted for",
  survives: "What was acknowledged survives, and work goes on",
};

export type PromiseName = keyof typeof promises;

export class Violation extends Error {
  constructor(
    readonly promise: PromiseName,
    evidence: string,
  ) {
    super(`Broken: "${promises[promise]}". ${evidence}`);
  }
}

export function ensure(promise: PromiseName, holds: unknown, evidence: string): asserts holds {
  if (!holds) throw new Violation(promise, evidence);
}

export function ensureSame(promise: PromiseName, what: string, found: unknown, due: unknown) {
  if (found !== due) throw new Violation(promise, `${what}: found ${found}, expected ${due}.`);
}
