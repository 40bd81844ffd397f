export { CreditsScreen as default } from '@/features/Settings/CreditsScreen'
