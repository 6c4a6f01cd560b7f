import { staffScreen } from '~/components/staff/staffScreen';

export default staffScreen('NameRecorder');
