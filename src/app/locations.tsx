export { LocationsSheet as default } from '@/features/Locations/signposts/LocationsSheet'
