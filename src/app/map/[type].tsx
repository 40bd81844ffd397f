export { LocationMapScreen as default } from '@/features/Locations/LocationMapScreen'
