import { AxiosError, CanceledError } from 'axios';

import { getErrorMessage, getErrorParams, isNetworkError } from '@/api/errors';
import { buildApiError, NETWORK_ERROR } from '@dev/fake-api';

function toAxiosError({ response }) {
  return new AxiosError('Request failed', undefined, undefined, undefined, response);
}

describe('getErrorMessage', () => {
  it.each([
    ['a known code', buildApiError(403, 'manager_required'), /^Only an owner or a manager/],
    ['an unknown code', buildApiError(400, 'unknown_code'), /^Something went wrong/],
    ['a network error', NETWORK_ERROR, /^Can't reach the server/],
    ['a server error', buildApiError(500, 'error'), /^The server has a problem/],
    ['an HTML body', { response: { status: 413, data: '<html>', headers: {} } }, /^Something went/],
  ])('translates %s', (_name, error, expectedMessage) => {
    expect(getErrorMessage(toAxiosError(error))).toMatch(expectedMessage);
  });

  it('interpolates the params of the response', () => {
    const error = buildApiError(400, 'setpoint_outside_policy', null, {}, { limit: '22' });

    expect(getErrorMessage(toAxiosError(error))).toContain('to 22 °C');
  });

  it('hides the text of an error that is not from a request', () => {
    expect(getErrorMessage(new TypeError('x is null'))).toBe('Something went wrong. Try again.');
  });

  it.each([
    ['1', 'Try again in 1 second.'],
    ['59', 'Try again in 59 seconds.'],
    ['60', 'Try again in 1 minute.'],
    ['61', 'Try again in 2 minutes.'],
    [undefined, 'Try again later.'],
  ])('states the wait for Retry-After %p', (retryAfter, expectedText) => {
    const error = buildApiError(429, 'throttled', null, { 'retry-after': retryAfter });

    expect(getErrorMessage(toAxiosError(error))).toBe(`Too many attempts. ${expectedText}`);
  });
});

describe('isNetworkError', () => {
  it('is false for a cancelled request', () => {
    expect(isNetworkError(new CanceledError())).toBe(false);
  });
});

describe('getErrorParams', () => {
  it('returns the params of the response', () => {
    const params = { zoneName: 'Lobby', start: '08:00' };
    const error = toAxiosError(buildApiError(400, 'schedule_conflict', 'start', {}, params));

    expect(getErrorParams(error)).toEqual(params);
  });

  it('returns no params for a request without a response', () => {
    expect(getErrorParams(toAxiosError(NETWORK_ERROR))).toEqual({});
  });
});
