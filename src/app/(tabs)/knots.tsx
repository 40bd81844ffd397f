export { KnotListScreen as default } from '@/features/Knots/KnotListScreen'
