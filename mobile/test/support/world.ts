import { randomUUID } from 'node:crypto';

import { isImageKind } from '@field-guide/core';

import { createDevice, type Device } from '~/db/device';
import { getDevice } from '~/lib/platform/device';
import { platformPorts } from '~/lib/platform/ports';

import { RIVER, square } from '../../../core/test/places';
import { File } from '../doubles/fileSystem';
import { createStandIn } from '../standIn/standIn';

export const SERVER = 'https://guide.example.org';
export { RIVER, square };

const running: Device[] = [];
afterEach(() => running.splice(0).forEach((device) => device.stop()));

/** A stand-in server with a reviewer, a teacher and a class, and a phone to use it from. */
export function createWorld() {
  const standIn = createStandIn(({ uri }) => new File(uri).bytesSync());
  const { store } = standIn;
  const addUser = (role: string, displayName: string) => {
    const user = standIn.appoint(`${displayName.toLowerCase()}@example.org`);
    return Object.assign(user, { role, displayName });
  };
  const reviewer = addUser('reviewer', 'Reviewer');
  const teacher = addUser('teacher', 'Teacher');
  const save = (kind: string, author, { id = randomUUID(), edits = [], ...fields }: any) =>
    store.save(kind, id, author, { ...fields, edits: [...edits, randomUUID()] });
  const schoolClass = save('classes', teacher, { name: 'Room 5' });
  const addStudent = (name: string) => store.join(addUser('student', name), schoolClass.joinCode);
  const student = addStudent('Student');

  /** Starts the phone's own engine on whatever its storage holds, as after a kill. */
  async function launch(fixedServer: string | null = SERVER) {
    running.splice(0).forEach((device) => device.stop());
    const device = createDevice({ ...platformPorts(), api: standIn.api, fixedServer });
    running.push(device);
    jest.mocked(getDevice).mockReturnValue(device);
    await device.start();
    await device.sync.whenDue();
    return device;
  }

  async function signIn(device: Device, { email, role }) {
    await device.accounts.requestCode(email);
    await device.accounts.verify({ email, role, code: standIn.codeFor(email) });
    await device.sync.now();
    await device.guide.resume();
    return device;
  }

  return {
    ...standIn,
    reviewer,
    teacher,
    student,
    schoolClass,
    save,
    addStudent,
    launch,
    signIn,
    phoneOf: async (person) => signIn(await launch(), person),
    addSpecies: (fields = {}) =>
      save('species', reviewer, {
        group: 'mammal',
        commonName: 'Beaver',
        scientificName: 'Castor canadensis',
        conservationStatus: 'LC',
        climateSensitivity: 'low',
        published: true,
        ...fields,
      }),
    addArea: (fields = {}) =>
      save('areas', reviewer, {
        name: 'Example Bend',
        acres: 1200,
        polygon: square(RIVER, 0.01),
        published: true,
        ...fields,
      }),
    addMedia: (fields) =>
      save('media-assets', reviewer, {
        url: store.addFile(
          null,
          Buffer.from(randomUUID()),
          isImageKind(fields.kind) ? 'jpg' : 'wav',
        ).url,
        ...fields,
      }),
    addSighting: (fields = {}) =>
      save('sightings', student, {
        count: 1,
        observedAt: new Date().toISOString(),
        ...RIVER,
        ...fields,
      }),
  };
}

export type World = ReturnType<typeof createWorld>;
