export { SpeciesDesk as default } from '~/components/staff/species/SpeciesDesk';
