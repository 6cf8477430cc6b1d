import { groupBy } from './collections';
import { DisjointSets } from './disjoint-sets';
import type { OplObject } from './opl';

type Tags = Record<string, string | undefined>;

const MAIN_ROAD = /^((motorway|trunk|primary|secondary|tertiary)(_link)?|road)$/;
const ESTATE_ROAD = /^(residential|living_street|service|unclassified)$/;
const GATE = /^(gate|lift_gate|swing_gate|sliding_gate)$/;
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

export function isRoad({ highway = '' }: Tags): boolean {
  return MAIN_ROAD.test(highway) || ESTATE_ROAD.test(highway);
}

export function isGate({ barrier = '' }: Tags): boolean {
  return GATE.test(barrier);
}

/** The most specific access tag wins. */
function getCarAccess(tags: Tags): string | undefined {
  return CAR_ACCESS_KEYS.map((key) => tags[key]).find((value) => value !== undefined);
}

function isClosedToCars(tags: Tags): boolean {
  const carAccess = getCarAccess(tags);
  return carAccess === 'no' || carAccess === 'emergency' || tags.service === 'emergency_access';
}

/** `access=no` is a common way to map "residents only". On a road, `motor_vehicle=no` never is. */
function mayAdmitResidents(tags: Tags): boolean {
  const isBusRoad = [tags.bus, tags.psv].some((value) => value === 'yes' || value === 'designated');
  const bansCars = getCarAccess({ ...tags, access: undefined }) === 'no';
  return !isBusRoad && (isGate(tags) || (ESTATE_ROAD.test(tags.highway ?? '') && !bansCars));
}

/** A closed gate or emergency lane may be a second entrance that residents cannot use. */
function mayBeEmergencyEntrance(tags: Tags): boolean {
  const isEmergencyLane =
    tags.service === 'emergency_access' ||
    (tags.highway === 'service' && tags.emergency !== undefined);
  return isClosedToCars(tags) && (isGate(tags) || isEmergencyLane);
}

/**
 * Returns the ids of the closed gates and emergency lanes that only link roads which are already
 * connected. Opening one would price a shortcut that nobody can drive.
 */
export function findEmergencyEntrances(roads: OplObject[], gates: OplObject[]): Set<string> {
  const closedIds = new Set(
    [...roads, ...gates].filter(({ tags }) => mayBeEmergencyEntrance(tags)).map(({ id }) => id),
  );
  const openNetworks = new DisjointSets<string>();
  const closedLinks = new DisjointSets<string>();
  const closedSegments: { road: OplObject; nodeIds: [string, string] }[] = [];
  const openNodeIds = new Set<string>();

  for (const road of roads) {
    if (isClosedToCars(road.tags) && !mayAdmitResidents(road.tags)) continue;
    road.references.forEach((nodeId, index) => {
      const previousId = road.references[index - 1];
      if (previousId === undefined) return;
      if ([road.id, previousId, nodeId].some((id) => closedIds.has(id))) {
        closedLinks.mergeSets(previousId, nodeId);
        closedSegments.push({ road, nodeIds: [previousId, nodeId] });
      } else {
        openNetworks.mergeSets(previousId, nodeId);
        openNodeIds.add(previousId).add(nodeId);
      }
    });
  }

  const links = groupBy(closedSegments, ({ nodeIds }) => closedLinks.findRoot(nodeIds[0]));
  const shortcuts = links.filter((segments) => {
    const endIds = new Set(
      segments.flatMap(({ nodeIds }) => nodeIds).filter((id) => openNodeIds.has(id)),
    );
    const networkIds = new Set([...endIds].map((id) => openNetworks.findRoot(id)));
    // A one-way link may be the only exit of an estate whose entrance is also one-way.
    const isOneWay = segments.some(({ road }) => (road.tags.oneway ?? 'no') !== 'no');
    return endIds.size > 1 && networkIds.size === 1 && !isOneWay;
  });
  const shortcutIds = shortcuts.flat().flatMap(({ road, nodeIds }) => [road.id, ...nodeIds]);
  return new Set(shortcutIds.filter((id) => closedIds.has(id)));
}

/**
 * Valhalla treats `access=no`, and `access=private` with `emergency=yes`, as impassable, and then
 * starts the route on another road without an error. Plain `access=private` admits residents.
 */
function admitResidents(tags: OplObject['tags']): OplObject['tags'] {
  const isPrivate = getCarAccess(tags) === 'private';
  if (!isPrivate && !(isClosedToCars(tags) && mayAdmitResidents(tags))) return tags;

  const keptTags = Object.entries(tags).filter(
    ([key, value]) =>
      !CAR_ACCESS_KEYS.includes(key) && key !== 'emergency' && value !== 'emergency_access',
  );
  return { ...Object.fromEntries(keptTags), access: 'private' };
}

/** Returns the tags that give a road or a gate the right access in Valhalla. */
export function createRoutingTags(
  { id, tags }: OplObject,
  emergencyEntranceIds: Set<string>,
): OplObject['tags'] {
  const accessTags = emergencyEntranceIds.has(id)
    ? { ...tags, access: 'no', motor_vehicle: 'no' }
    : admitResidents(tags);
  // Valhalla does not recognise `sliding_gate`, and would send through-traffic past it.
  return isGate(tags) ? { ...accessTags, barrier: 'gate' } : accessTags;
}
