/** Built into the app. Raise it with any API or document change that older apps cannot handle. */
export const API_VERSION = 1;

/** Served by the API. An app whose `API_VERSION` is lower shows the update screen. */
export const MINIMUM_API_VERSION = 1;

/** Carries `API_VERSION` on each call. The API refuses one below the minimum with `appOutdated`. */
export const API_VERSION_HEADER = 'x-api-version';
