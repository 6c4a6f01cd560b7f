export { SpeciesTab as default } from '~/components/species/SpeciesTab';
