export { EditSpotScreen as default } from '@/features/Locations/spots/EditSpotScreen'
