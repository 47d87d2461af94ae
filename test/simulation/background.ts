import { features } from "@amrai/server/features";
import { GatewayUnavailable } from "@amrai/server/ports/gateway";
import { sql } from "kysely";
import type { WebhookOutbox } from "../../dev/stand-ins/razorpay/webhook-outbox";
import { day, hour, minute } from "./model/arithmetic";
import type { World } from "./world";

interface Task {
  name: string;
  payload: never;
}

const jobs = new Map(features.flatMap((it) => it.jobs ?? []).map((job) => [job.name, job]));
const unrunJobs = ["send-mail", "mail-friend", "copy-journal-entry"];
const housekeeping = /^(clear|forget|read|release|sync)|Groups$|Emails$/;
const sweeps = features
  .flatMap((feature) => Object.entries({ ...feature.urgentSweeps, ...feature.sweeps }))
  .flatMap(([name, sweep]) => (housekeeping.test(name) ? [] : sweep));

/**
 * Carries webhooks and runs the server's own jobs and sweeps, one at a time and by the dice.
 * The real queue retries by the wall clock, which no seed could replay.
 */
export class Background {
  #inTransit: { webhook: WebhookOutbox["waiting"][number]; order: number; dueAt: number }[] = [];
  #sent = 0;
  #newestDelivered = 0;
  #retries: Task[] = [];
  #sweptAt = 0;

  constructor(private readonly world: World) {}

  /** Does what the moment calls for. True if a minute had turned, so that the sweeps ran. */
  async catchUp() {
    const { market, weather, now } = this.world;
    await market.razorpay.catchUp();
    await this.#carryWebhooks();
    if (weather.worker === "stopped") return false;

    const isSweepDue = now >= this.#sweptAt + minute;
    if (isSweepDue) {
      this.#sweptAt = now;
      // A worker that comes back may meet its old jobs before the sweeps, or after them.
      if (this.world.dice.chance(0.5)) await this.#runJobs();
      for (const sweep of sweeps) await sweep(market.deps);
      for (const task of this.#retries.splice(0)) await this.#run(task);
    }
    await this.#runJobs();
    return isSweepDue;
  }

  async #carryWebhooks() {
    const { market, model, now, tally } = this.world;
    const { webhooks } = market.razorpay;
    for (const webhook of webhooks.waiting.splice(0)) {
      const order = ++this.#sent;
      for (const delay of this.#delays())
        this.#inTransit.push({ webhook, order, dueAt: now + delay });
    }
    const due = this.#inTransit.filter(({ dueAt }) => dueAt <= now);
    this.#inTransit = this.#inTransit.filter(({ dueAt }) => dueAt > now);
    for (const { webhook, order } of due.sort((a, b) => a.dueAt - b.dueAt)) {
      if (order < this.#newestDelivered) tally.add("fault: a webhook out of order");
      this.#newestDelivered = Math.max(this.#newestDelivered, order);
      if (!(await webhooks.deliver(webhook))) throw new Error(`${webhook.event} was refused.`);
      if (/payment\.(authorized|captured)|order\.paid/.test(webhook.event)) {
        model.prove(JSON.parse(webhook.body).payload.payment.entity.order_id, now);
      }
    }
  }

  /** One delay for each time that a webhook will arrive. */
  #delays() {
    const { dice, weather, tally } = this.world;
    if (dice.chance({ prompt: 0.9, erratic: 0.2, lost: 0 }[weather.webhooks])) return [0];
    const fate =
      weather.webhooks === "lost" ? "dropped" : dice.pick(["dropped", "delayed", "repeated"]);
    tally.add(`fault: a webhook ${fate}`);
    const delay = dice.whole(1, dice.pick([5000, 20 * minute, hour, day]));
    return { dropped: [], delayed: [delay], repeated: [0, delay] }[fate]!;
  }

  async #runJobs() {
    const { dice, weather, tally } = this.world;
    for (let tasks = await this.#takeJobs(); tasks.length > 0; tasks = await this.#takeJobs()) {
      for (const task of tasks) {
        const runs = weather.worker === "erratic" ? dice.whole(0, 2) : 1;
        if (runs !== 1) tally.add(`fault: a job ${runs ? "run twice" : "lost with its worker"}`);
        for (let run = 0; run < runs; run++) await this.#run(task);
      }
    }
  }

  async #run(task: Task) {
    try {
      await jobs.get(task.name)!.run(this.world.market.deps, task.payload);
    } catch (error) {
      if (!(error instanceof GatewayUnavailable)) throw error;
      this.#retries.push(task);
    }
  }

  /**
   * Mail is left unsent: like the housekeeping sweeps, it moves no money. The journal is not copied,
   * since a restore winds the model's deletions and payments by hand back too.
   */
  async #takeJobs() {
    const { rows } = await sql<Task>`
      with taken as (delete from graphile_worker._private_jobs returning id, task_id, payload)
      select identifier as name, payload
      from taken join graphile_worker._private_tasks as tasks on tasks.id = task_id
      where identifier <> all(${unrunJobs})
      order by taken.id
    `.execute(this.world.market.db);
    return rows;
  }
}
