export { KnotDetailScreen as default } from '@/features/Knots/KnotDetailScreen'
