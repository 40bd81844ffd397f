export type PlaceServices = object
