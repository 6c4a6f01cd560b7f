import { EventEmitter, once } from 'node:events';

/** What a server has printed, and the lines in it that a test waits for. */
export function createTerminal() {
  const unread: string[] = [];
  const changes = new EventEmitter().setMaxListeners(0);
  let isClosed = false;

  /** Waits for a line that matches, uses it up, and gives its first group. */
  async function read(pattern: RegExp): Promise<string> {
    for (;;) {
      const index = unread.findIndex((line) => pattern.test(line));
      if (index >= 0) return pattern.exec(unread.splice(index, 1)[0])![1];
      if (isClosed) throw new Error(`The server stopped:\n${unread.join('\n')}`);
      await once(changes, 'change');
    }
  }

  return {
    read,
    print(line: string) {
      unread.push(line);
      changes.emit('change');
    },
    close() {
      isClosed = true;
      changes.emit('change');
    },
    codes: {
      codeFor: (email: string) => read(new RegExp(`Sign-in code for ${email}: (\\d{6})`)),
      longCodeFor: (email: string) => read(new RegExp(`Long code for ${email}: (\\S+)`)),
    },
  };
}
