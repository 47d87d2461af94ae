const promises = {
  nights: "No night is sold twice",
  books: "The ledger agrees with the gateway",
  once: "Nothing is paid twice",
  held: "A held payout stays",
  moves: "Every status change is a legal move",
  inbox: "Each person concerned is told once",
  answers: "The API answers as the rules say",
  accounted: "Every rupee is accounted for",
  tax: "Invoices and taxes follow what was kept",
  survives: "What was acknowledged survives, and work goes on",
};

type PromiseName = keyof typeof promises;

export function ensure(promise: PromiseName, holds: unknown, evidence: string): asserts holds {
  if (!holds) throw new Error(`Broken: "${promises[promise]}". ${evidence}`);
}

export function ensureSame(promise: PromiseName, what: string, found: unknown, due: unknown) {
  ensure(promise, found === due, `${what}: found ${found}, expected ${due}.`);
}
