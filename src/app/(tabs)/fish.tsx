export { SpeciesListScreen as default } from '@/features/Species/SpeciesListScreen'
