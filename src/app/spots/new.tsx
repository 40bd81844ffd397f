export { NewSpotScreen as default } from '@/features/Locations/spots/NewSpotScreen'
