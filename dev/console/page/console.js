/* global document */

const ids = [
  "problem",
  "now",
  "moves",
  "gateway",
  "claim",
  "verdict",
  "result",
  "channel",
  "messages",
];
const [problem, now, moves, gateway, claim, verdict, result, channel, messages] = ids.map((id) =>
  document.getElementById(id),
);

const rupees = new Intl.NumberFormat("en-IN", { style: "currency", currency: "INR" });
const indiaTime = new Intl.DateTimeFormat("en-IN", {
  timeZone: "Asia/Kolkata",
  weekday: "short",
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

const shown = new Map();

moves.addEventListener("click", async ({ target }) => {
  if (!target.value) return;
  moves.disabled = true;
  await refresh(call("/clock", "POST", { advanceMinutes: Number(target.value) }));
  moves.disabled = false;
});
gateway.addEventListener("change", ({ target }) => {
  refresh(call("/gateway", "PUT", { [target.name]: target.checked ?? target.value }));
});
claim.addEventListener("submit", (event) => {
  const amount = claim.rupees.value ? Math.round(claim.rupees.value * 100) : undefined;
  submit(event, `/payments/${claim.payment.value}/${event.submitter.value}`, { amount });
});
verdict.addEventListener("submit", (event) => {
  submit(event, `/disputes/${verdict.dispute.value}/outcome`, { outcome: event.submitter.value });
});
channel.addEventListener("change", () => refresh());
setInterval(refresh, 1500);
refresh();

async function submit(event, path, body) {
  event.preventDefault();
  result.textContent = await call(path, "POST", { ...body, webhook: claim.webhook.checked }).then(
    ({ entity, id, amount, status }) =>
      `The ${entity} ${id} of ${rupees.format(amount / 100)} is ${status}.`,
    (error) => `${error.message}.`,
  );
  await refresh();
}

/** Shows the stand-ins' state, once any change under way has been made. */
async function refresh(change) {
  try {
    await change;
    const [clock, faults, payments, disputes, sent] = await Promise.all(
      ["clock", "gateway", "payments", "disputes", channel.kind.value].map((name) =>
        call(`/${name}`),
      ),
    );
    now.value = indiaTime.format(new Date(clock.now));
    gateway.up.checked = faults.up;
    for (const name of ["setup", "refunds", "payouts"]) gateway[name].value = faults[name];
    const captured = payments.items.filter(({ status }) => status === "captured");
    const open = disputes.items.filter(({ status }) => ["open", "under_review"].includes(status));
    show(claim.payment, captured, asOption);
    show(verdict.dispute, open, asOption);
    verdict.hidden = open.length === 0;
    show(messages, sent.items, asMessage);
    problem.hidden = true;
  } catch (error) {
    problem.textContent = `That didn't work (${error.message}). Check the dev server's terminal.`;
    problem.hidden = false;
  }
}

function show(list, items, draw) {
  // Redrawing an unchanged list would drop what is selected in it.
  if (JSON.stringify(items) === shown.get(list)) return;
  shown.set(list, JSON.stringify(items));
  list.replaceChildren(...items.map((item) => draw(item, list.value)));
}

function asOption({ id, amount }, chosenId) {
  const label = `${rupees.format(amount / 100)}, ${id}`;
  return Object.assign(element("option", label), { value: id, selected: id === chosenId });
}

function asMessage({ to, subject, title, text, body }) {
  return element(
    "li",
    element("small", `To ${to}`),
    element("h3", subject ?? title ?? "Text message"),
    element("pre", text ?? body),
  );
}

function element(tag, ...children) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

async function call(path, method = "GET", body = undefined) {
  const headers = body && { "content-type": "application/json" };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message);
  return reply;
}
