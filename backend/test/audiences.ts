import { expectOk, makeRecording, type Client } from './harness';

/** Its body is its label. */
export const addNote = (reviewer: Client, speciesId: string, body: string, sharing = {}) =>
  reviewer.save('cultural-notes', {
    speciesId,
    nation: 'salish',
    body,
    approvedBy: 'Test',
    ...sharing,
  });

/** A Salish name, unless the fields say otherwise. Its caption is its label. */
export async function addClip(reviewer: Client, caption: string, fields: object) {
  const { url } = expectOk(await reviewer.upload(makeRecording(), 'tone.wav'));
  return reviewer.save('media-assets', { kind: 'nameSalish', url, caption, ...fields });
}

export const labelsOf = (items: any[]) => items.map((item) => item.body ?? item.caption).sort();

/** A note and a name for each audience, and one of each for January. */
export async function addOneOfEach(reviewer: Client) {
  const { id: speciesId } = await reviewer.addSpecies();
  const sharings = {
    draft: { audience: 'draft' },
    confirmed: { audience: 'confirmed' },
    everyone: { audience: 'everyone' },
    january: { audience: 'everyone', months: [1] },
  };
  const [notes, clips]: Record<string, any>[] = [{}, {}];
  for (const [label, sharing] of Object.entries(sharings)) {
    notes[label] = await addNote(reviewer, speciesId, label, sharing);
    clips[label] = await addClip(reviewer, label, { speciesId, ...sharing });
  }
  return { speciesId, notes, clips };
}
