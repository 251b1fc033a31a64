import type { RequestHandler } from 'express';
import type { StandInState } from './standInState';

/** Under the app's 3 s timeout for a poll. */
const SLOW_RESPONSE_MS = 2000;
const MAX_RECORDED_REQUESTS = 5000;

export function createRequestRecorder(state: StandInState): RequestHandler {
  return ({ method, path, body, headers }, _, next) => {
    state.requests.push({ method, path, body, authorization: headers.authorization ?? null });
    state.requests.splice(0, state.requests.length - MAX_RECORDED_REQUESTS);
    next();
  };
}

export function createLinkFaults(state: StandInState): RequestHandler {
  return (request, _, next) => {
    const { link, responseFault } = state.controls;
    if (link === 'hanging') {
      return;
    }
    if (link === 'refused' || Date.now() < state.rebootEndsAt) {
      request.socket.resetAndDestroy();
    } else if (responseFault === 'slow') {
      setTimeout(next, SLOW_RESPONSE_MS).unref();
    } else {
      next();
    }
  };
}

export function createBasicAuthentication(state: StandInState): RequestHandler {
  return (request, response, next) => {
    const { password } = state.controls;
    const expectedHeader = `Basic ${Buffer.from(`admin:${password}`).toString('base64')}`;
    if (password === null || request.headers.authorization === expectedHeader) {
      next();
    } else {
      response.set('WWW-Authenticate', 'Basic realm="Terminal", charset="UTF-8"').sendStatus(401);
    }
  };
}

/** Cuts each JSON body in half, and still reports success. */
export function createMalformedResponses(state: StandInState): RequestHandler {
  return (_, response, next) => {
    if (state.controls.responseFault === 'malformed') {
      response.json = (body) => {
        const text = JSON.stringify(body);
        return response.type('json').send(text.slice(0, text.length / 2));
      };
    }
    next();
  };
}
