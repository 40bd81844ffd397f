export { NotFoundScreen as default } from '@/features/App/NotFoundScreen'
