export { ExportForm as default } from '~/components/staff/ExportForm';
