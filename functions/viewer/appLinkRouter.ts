import {Router} from 'express';

export interface AppIdentity {
  appleTeamId: string | null;
  /** SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal. */
  androidCertFingerprints: string[];
}

const APPLICATION_ID = 'com.wayvolt.app';

/** Serves the files that let the app open share links and use this host's passkeys. */
export function createAppLinkRouter(identity: AppIdentity, publicBaseUrl: string): Router {
  const {appleTeamId, androidCertFingerprints} = identity;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const appIds = appleTeamId ? [`${appleTeamId}.${APPLICATION_ID}`] : [];
    const linkPattern = `${new URL(`${publicBaseUrl}/t/`).pathname}*`;
    response.json({
      applinks: {details: [{appIDs: appIds, components: [{'/': linkPattern}]}]},
      webcredentials: {apps: appIds},
    });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  });

  return router;
}
