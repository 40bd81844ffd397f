export { FishyScaleSheet as default } from '@/features/FishyScale/FishyScaleSheet'
