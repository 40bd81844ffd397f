export { SettingsScreen as default } from '@/features/Settings/SettingsScreen'
