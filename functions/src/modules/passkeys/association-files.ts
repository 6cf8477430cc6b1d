import { Router } from 'express';

import type { ServerConfig } from '../../services/services';

/** Serves the files by which iOS and Android learn that the app may use the domain's passkeys. */
export function createAssociationFileRouter({ passkeys }: ServerConfig): Router {
  const router = Router();

  if (passkeys?.appleAppId) {
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: [passkeys.appleAppId] } });
    });
  }

  if (passkeys?.androidPackageName) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: passkeys.androidPackageName,
            sha256_cert_fingerprints: passkeys.androidCertificateFingerprints,
          },
        },
      ]);
    });
  }

  return router;
}
