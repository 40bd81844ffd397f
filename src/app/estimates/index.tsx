export { EstimateListScreen as default } from '@/features/FishyScale/estimates/EstimateListScreen'
