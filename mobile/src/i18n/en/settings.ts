export default {
  title: 'Settings',
  name: 'Name',
  who: '{{role}} · {{email}}',
  noClass: 'Not in a class',
  joinClass: 'Join a new class',
  joinHint: 'Your sightings and journal stay yours.',
  join: 'Join',
  switchStudent: 'Switch student',
  switchHint: 'Let someone else take a turn on this device',
  changePin: 'Change PIN',
  pinSaved: 'PIN saved',
  staffTools: 'Guide editors and tools',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  textSize: 'Text size',
  textSizes: { normal: 'Normal', large: 'Large', largest: 'Largest' },
  guide: 'Downloaded guide',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need a connection to sign in again.',
  signOutUnsent_one:
    '1 record has not been sent yet. It stays on this device, and is sent when you next sign in here.',
  signOutUnsent_other:
    '{{count}} records have not been sent yet. They stay on this device, and are sent when you next sign in here.',
  deleteAccount: 'Delete my account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your sightings, photos, counts and journal are deleted from the server and from this device. This cannot be undone.',
  credits: {
    title: 'Credits',
    version: 'Version {{version}}',
    guide: 'The guide',
    guideText:
      'Each picture, recording and range names its source beside it. Salish and Kootenai names, recordings and cultural notes come only from the reviewers who write this guide.',
    maps: 'Maps',
    mapsText:
      'Coasts, water, roads, borders and towns are from Natural Earth and the US Census Bureau. Both are in the public domain.',
    type: 'Type and icons',
    typeText:
      'Andika is by SIL International, under the SIL Open Font License 1.1. Ionicons is by Ionic, under the MIT License.',
  },
};
