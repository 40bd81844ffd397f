export { MeasurementSheet as default } from '@/features/Measurement/MeasurementSheet'
