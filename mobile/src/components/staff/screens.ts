// The screens of teachers and reviewers. On the web they are one download, which students skip.
import '~/i18n/staffWords';

export { ClassTab } from '../classes/ClassTab';
export { ImportScreen } from '../imports/ImportScreen';
export { ResultsScreen } from '../results/ResultsScreen';
export { ReviewDesk } from '../review/ReviewDesk';
export { Activities } from './Activities';
export { AreaEditor } from './areas/AreaEditor';
export { AreaList } from './areas/AreaList';
export { BaseLayers } from './BaseLayers';
export { ExportForm } from './ExportForm';
export { NameRecorder } from './names/NameRecorder';
export { People } from './people/People';
export { SpeciesDesk } from './species/SpeciesDesk';
export { SpeciesEditor } from './species/SpeciesEditor';
export { StaffHome } from './StaffHome';
export { StaffStack } from './StaffStack';
