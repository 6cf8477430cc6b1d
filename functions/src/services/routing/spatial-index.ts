import type { Coordinates } from '@liftgate/domain/geography';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export class SpatialIndex<Point extends Coordinates> {
  private readonly tree: KDBush;

  constructor(private readonly points: Point[]) {
    this.tree = new KDBush(points.length);
    for (const { lat, lng } of points) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Returns the points within `radiusKm` of `center`, nearest first. */
  listWithin(center: Coordinates, radiusKm: number, maxCount = Infinity): Point[] {
    const indexes = around(this.tree, center.lng, center.lat, maxCount, radiusKm);
    return indexes.flatMap((index) => this.points[index] ?? []);
  }

  findNearest(center: Coordinates, radiusKm = Infinity): Point | undefined {
    return this.listWithin(center, radiusKm, 1)[0];
  }
}
