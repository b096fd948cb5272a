import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { z } from 'zod';

const APP_REDIRECT_URL = 'rafters://auth/apple';

const parameterSchema = z.string().max(4096);
const appleResponseSchema = z.union([
  z.object({ state: parameterSchema, id_token: parameterSchema }),
  z.object({ state: parameterSchema, error: parameterSchema }),
]);

/**
 * Apple posts its response only to a web address. This forwards it to the app, which checks `state`
 * and the token's nonce. Nothing in the request can change the destination.
 */
export function createAppleSignInRelay(): HttpsFunction {
  return onRequest((request, response) => {
    response.set('cache-control', 'no-store');
    if (request.method !== 'POST') {
      response.set('allow', 'POST').sendStatus(405);
      return;
    }
    const parameters = appleResponseSchema.safeParse(request.body).data;
    if (!parameters) {
      response.status(400).type('text').send('Expected state, and either id_token or error');
      return;
    }
    response.redirect(303, `${APP_REDIRECT_URL}?${new URLSearchParams(parameters).toString()}`);
  });
}
