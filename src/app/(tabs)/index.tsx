export { HomeScreen as default } from '@/features/Home/HomeScreen'
