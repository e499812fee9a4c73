import {json, Router} from 'express';
import type {PushPayload} from '../../../domain/alerts/pushPayload';

/** Stands in for the push servers: `/pushes/:token` records and lists the payloads for a device. */
export function createPushDevRouter(): Router {
  const payloadsByToken = new Map<string, PushPayload[]>();
  const listPayloads = (token: string): PushPayload[] => payloadsByToken.get(token) ?? [];
  return Router()
    .post('/pushes/:token', json(), (request, response) => {
      const {token} = request.params;
      payloadsByToken.set(token, [...listPayloads(token), request.body]);
      response.sendStatus(204);
    })
    .get('/pushes/:token', (request, response) => {
      response.json(listPayloads(request.params.token));
    });
}
