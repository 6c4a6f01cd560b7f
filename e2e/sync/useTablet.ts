import { afterEach, beforeEach } from 'vitest';

import { useSchool } from '../../backend/test/useSchool';
import { Tablet } from './tablet';

/** Gives each test a new school, and a tablet on which its student is signed in. */
export function useTablet() {
  const tablets: Tablet[] = [];
  const school = Object.assign(useSchool(), {
    tablet: undefined as unknown as Tablet,
    async newTablet(email = school.student.user.email, details = {}) {
      const tablet = await new Tablet(school.server).start();
      tablets.push(tablet);
      await tablet.signIn(email, details);
      return tablet;
    },
    onServer: () => school.student.listAll('/sightings'),
  });
  beforeEach(async () => {
    await school.server.listen();
    school.tablet = await school.newTablet();
  });
  afterEach(() => tablets.splice(0).forEach(({ device }) => device.stop()));
  return school;
}
