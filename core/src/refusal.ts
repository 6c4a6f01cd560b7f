/** A request that the rules turn down. The message is fit to show to the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The stored record, when the refusal is a conflict with it. */
    readonly current?: unknown,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export const mediaMissing = () =>
  new Refusal(400, 'media_missing', 'The server does not have that file. Upload it again.');
