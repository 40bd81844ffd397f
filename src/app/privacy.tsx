export { PrivacyScreen as default } from '@/features/Settings/PrivacyScreen'
