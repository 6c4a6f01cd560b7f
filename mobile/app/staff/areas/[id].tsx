import { AreaEditor } from '~/components/staff/areas/AreaEditor';
import { StoredInRoute } from '~/components/staff/editing/Stored';

export default function AreaEditorScreen() {
  return <StoredInRoute kind="areas">{(stored) => <AreaEditor stored={stored} />}</StoredInRoute>;
}
