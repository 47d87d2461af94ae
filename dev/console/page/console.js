/* global document */

const [problem, now, moves, gateway, channel, messages] = [
  "problem",
  "now",
  "moves",
  "gateway",
  "channel",
  "messages",
].map((id) => document.getElementById(id));

const indiaTime = new Intl.DateTimeFormat("en-IN", {
  timeZone: "Asia/Kolkata",
  weekday: "short",
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

let shownMessages;

moves.addEventListener("click", async ({ target }) => {
  if (!target.value) return;
  moves.disabled = true;
  await refresh(call("/clock", "POST", { advanceMinutes: Number(target.value) }));
  moves.disabled = false;
});
gateway.addEventListener("change", ({ target }) => {
  refresh(call("/gateway", "PUT", { [target.name]: target.checked ?? target.value }));
});
channel.addEventListener("change", () => refresh());
setInterval(refresh, 1500);
refresh();

/** Shows the stand-ins' state, once any change under way has been made. */
async function refresh(change) {
  try {
    await change;
    const [clock, faults, sent] = await Promise.all(
      ["clock", "gateway", channel.kind.value].map((name) => call(`/${name}`)),
    );
    now.value = indiaTime.format(new Date(clock.now));
    gateway.up.checked = faults.up;
    gateway.refunds.value = faults.refunds;
    gateway.payouts.value = faults.payouts;
    showMessages(sent.items);
    problem.hidden = true;
  } catch (error) {
    problem.textContent = `That didn't work (${error.message}). Check the dev server's terminal.`;
    problem.hidden = false;
  }
}

function showMessages(items) {
  // Redrawing an unchanged list would drop a code that is being selected.
  if (JSON.stringify(items) === shownMessages) return;
  shownMessages = JSON.stringify(items);
  messages.replaceChildren(
    ...items.map(({ to, subject, title, text, body }) =>
      element(
        "li",
        element("small", `To ${to}`),
        element("h3", subject ?? title ?? "Text message"),
        element("pre", text ?? body),
      ),
    ),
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
