export { TabsLayout as default } from '@/features/App/TabsLayout'
