import easConfig from '../mobile/eas.json';

/** Turns on Expo's tree shaking, so that a local release bundle matches the stores' one. */
export const RELEASE_ENV = easConfig.build.base.env;
