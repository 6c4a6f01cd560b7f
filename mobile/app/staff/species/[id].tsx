import { SpeciesEditor } from '~/components/staff/species/SpeciesEditor';
import { StoredInRoute } from '~/components/staff/editing/Stored';

export default function SpeciesEditorScreen() {
  return (
    <StoredInRoute kind="species">{(stored) => <SpeciesEditor stored={stored} />}</StoredInRoute>
  );
}
