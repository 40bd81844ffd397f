export { DocumentScreen as default } from '@/features/Regulations/DocumentScreen'
