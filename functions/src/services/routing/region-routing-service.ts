import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createNotableDestinationFinder, createReverseGeocoder } from './nearby-addresses';
import { ADDRESS_FILE_NAME, type AddressFile } from './region-files';
import { loadRoadRouter } from './road-router';
import type { RoutingService } from './routing-service';

/** Calls `load` on first use and shares its result. A failed load is retried by the next use. */
function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () =>
    (promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    }));
}

/** Serves a directory made by `npm run region:build`. No request waits for a part it does not use. */
export function createRegionRoutingService(regionDirectory: string): RoutingService {
  const getRouter = loadOnce(() => loadRoadRouter(regionDirectory));
  const getAddressFile = loadOnce<AddressFile>(async () =>
    JSON.parse(await readFile(path.join(regionDirectory, ADDRESS_FILE_NAME), 'utf8')),
  );
  const getSearch = loadOnce(async () => {
    const { createAddressSearch } = await import('./address-search');
    return createAddressSearch(await getAddressFile());
  });
  const getReverseGeocoder = loadOnce(async () => createReverseGeocoder(await getAddressFile()));
  const getNotableFinder = loadOnce(async () =>
    createNotableDestinationFinder(await getAddressFile()),
  );

  return {
    async searchAddresses(query, near) {
      const searchAddresses = await getSearch();
      return searchAddresses(query, near ?? (await getAddressFile()).center);
    },
    async listNotableDestinations(near) {
      const findNotableDestinations = await getNotableFinder();
      return findNotableDestinations(near);
    },
    async getNearestAddress(point) {
      const getNearestAddress = await getReverseGeocoder();
      return getNearestAddress(point);
    },
    async getCoveredArea() {
      const { areaName, center } = await getAddressFile();
      return { name: areaName, center };
    },
    async getRoute(from, to, options) {
      const router = await getRouter();
      return router.getRoute(from, to, options);
    },
  };
}
