import { Client, expectOk, type TestServer } from '../harness';
import type { Person, Release } from './fixtures';

// A restore into an empty folder ends every sign-in, card and guardian's permission, and pauses
// the student page. These are the steps by which people get back to where they were.

async function renewCards(release: Release, teacher: Client) {
  const { answers } = release.first('teacher');
  const path = Object.keys(answers).find((each) => each.endsWith('/cards'));
  if (!path) return [];
  const holders = answers[path].items;
  for (const { id, nameAllowed } of holders) {
    expectOk(await teacher.put(`/cards/${id}/permission`, { nameAllowed }));
  }
  return expectOk(await teacher.post('/cards', { userIds: holders.map(({ id }) => id) })).items;
}

const withoutCardDetails = (person: Person): Person =>
  JSON.parse(JSON.stringify(person), (key, value) =>
    key === 'cardCheck' || key === 'devices' ? undefined : value,
  );

export async function signInAgain(release: Release, server: TestServer) {
  const byMail = ({ role, email }: Person) => server.signIn(role, { email: email! });
  const reviewer = await byMail(release.first('reviewer'));
  expectOk(await reviewer.put('/student-page', { paused: false }));
  const cards = await renewCards(release, await byMail(release.first('teacher')));

  async function byCard({ answers }: Person) {
    const { cardCode } = cards.find(({ user }) => user.id === answers['/sync'].user.id);
    const { token } = expectOk(await server.nobody.post('/auth/card', { code: cardCode }));
    return new Client(server, token);
  }

  const signedIn: { person: Person; client: Client }[] = [];
  for (const person of release.people) {
    const client = await (person.cardCode ? byCard(person) : byMail(person));
    signedIn.push({ person: withoutCardDetails(person), client });
  }
  return signedIn;
}
