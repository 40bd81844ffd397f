export { EstimateEditorScreen as default } from '@/features/FishyScale/estimates/EstimateEditorScreen'
