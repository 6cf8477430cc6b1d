export type LayerName =
  'parks' | 'water' | 'rivers' | 'buildings' | 'lanes' | 'streets' | 'throughRoads' | 'mainRoads';

/** Each feature is its lines or rings as encoded polylines (precision 5), joined by spaces. */
export type BaseMapData = Partial<Record<LayerName, string[]>>;
