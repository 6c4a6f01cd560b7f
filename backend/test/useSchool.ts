import { afterEach, beforeEach } from 'vitest';

import { startServer, type TestServer } from './harness';

type School = Awaited<ReturnType<TestServer['school']>> & { server: TestServer };

/** Gives each test of the file a new server with a reviewer, a teacher, a class and a student. */
export function useSchool(): School {
  const school = {} as School;
  beforeEach(async () => {
    const server = await startServer();
    Object.assign(school, { server }, await server.school());
  });
  afterEach(() => school.server.close());
  return school;
}
