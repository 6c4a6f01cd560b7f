type Perform = (name: string, input: unknown[]) => Promise<unknown>;

/** Set inside a worker, where a task that asks for another runs it on the spot. */
export const inline: { perform?: Perform } = {};
