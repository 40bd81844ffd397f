export { SpeciesDetailScreen as default } from '@/features/Species/SpeciesDetailScreen'
