import { availableParallelism } from "node:os";

/**
 * How many workers the browser tests get, and the server tests too, since they run side by side.
 * Each worker must load and warm up the whole server, so one more than there are cores only adds
 * work. Each also has its own pool, and PostgreSQL allows 100 connections by default.
 */
export const workers = availableParallelism() < 4 ? 1 : 2;
