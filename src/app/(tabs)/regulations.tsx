export { RegulationsScreen as default } from '@/features/Regulations/RegulationsScreen'
