import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {sign, verify} from 'jsonwebtoken';

/**
 * The token and revocation endpoints as Apple documents them. The code `code-<id>` belongs to the
 * Apple user `<id>`, whose refresh token is `refresh-<id>`.
 */
export async function startFakeAppleServer() {
  const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const key = {
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  };
  const requests: {path: string; fields: Record<string, string>}[] = [];

  function isValidSecret(clientSecret: string, clientId: string) {
    try {
      const {header} = verify(clientSecret, publicKey, {
        algorithms: ['ES256'],
        issuer: key.teamId,
        subject: clientId,
        audience: 'https://appleid.apple.com',
        complete: true,
      });
      return header.kid === key.keyId;
    } catch {
      return false;
    }
  }

  const server = express()
    .use(express.urlencoded())
    .use(({path, body: {client_secret: clientSecret, ...fields}}, response, next) => {
      requests.push({path, fields});
      if (isValidSecret(clientSecret, fields.client_id)) {
        next();
      } else {
        response.status(400).json({error: 'invalid_client'});
      }
    })
    .post('/auth/token', ({body}, response) => {
      const sub = /^code-(.+)$/.exec(body.code)?.[1];
      if (sub) {
        response.json({id_token: sign({sub}, 'apple'), refresh_token: `refresh-${sub}`});
      } else {
        response.status(400).json({error: 'invalid_grant'});
      }
    })
    .post('/auth/revoke', (_request, response) => void response.end())
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    key,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
