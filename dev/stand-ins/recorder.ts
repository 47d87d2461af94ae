const keptMessages = 10_000;

/** Keeps messages in place of sending them: the mailbox, and the same for SMS and push. */
export class Recorder<Message extends { to: string }> {
  /** While true, every send throws. */
  down = false;
  onSend?: (message: Message) => void;
  readonly #messages: Message[] = [];

  send(message: Message) {
    if (this.down) return Promise.reject(new Error("The stand-in sender is turned off"));

    if (this.#messages.push(message) > keptMessages) this.#messages.shift();
    this.onSend?.(message);
    return Promise.resolve();
  }

  /** Newest first. */
  sent(to?: string) {
    const recipient = to?.trim().toLowerCase();
    return this.#messages
      .filter((message) => !recipient || message.to.toLowerCase() === recipient)
      .reverse();
  }
}
