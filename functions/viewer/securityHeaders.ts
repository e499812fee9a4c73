import {randomBytes} from 'node:crypto';
import type {RequestHandler, Response} from 'express';
import helmet from 'helmet';

/** From Google's Content Security Policy guide for the Maps JavaScript API. */
const MAP_HOSTS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

const setNonceAndCaching: RequestHandler = (_request, response, next) => {
  response.locals.scriptNonce = randomBytes(16).toString('base64url');
  response.set({'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'});
  next();
};

/** Returns the middleware of every page. It leaves the nonce in `response.locals.scriptNonce`. */
export function createSecurityHeaders(authOrigins: string[], authDomain: string): RequestHandler[] {
  return [
    setNonceAndCaching,
    helmet({
      // The origin satisfies the map key's restriction; the path holds the share token.
      referrerPolicy: {policy: 'strict-origin'},
      // The sign-in popup reports back to the page that opened it.
      crossOriginOpenerPolicy: {policy: 'same-origin-allow-popups'},
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: [
            (_request, response) => `'nonce-${(response as Response).locals.scriptNonce}'`,
            "'strict-dynamic'",
            // The map script evaluates code.
            "'unsafe-eval'",
          ],
          // React Native Web inserts a style element that cannot carry a nonce.
          styleSrc: ["'self'", "'unsafe-inline'", 'https://fonts.googleapis.com'],
          fontSrc: ["'self'", 'https://fonts.gstatic.com'],
          imgSrc: ["'self'", 'data:', ...MAP_HOSTS, 'https://*.googleusercontent.com'],
          connectSrc: ["'self'", 'data:', 'blob:', ...MAP_HOSTS, ...authOrigins],
          workerSrc: ["'self'", 'blob:'],
          frameSrc: ['https://*.google.com', `https://${authDomain}`],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
    }),
  ];
}
