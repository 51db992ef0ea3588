import type { Page, Route } from '@playwright/test';

/** Passes every photo chunk to `handleChunk` together with its offset. */
export function interceptPhotoChunks(
  page: Page,
  handleChunk: (route: Route, offset: number) => unknown,
) {
  return page.route(/\/photos\/[^/]+$/, (route) => {
    const request = route.request();
    if (request.method() !== 'PATCH') return route.continue();
    return handleChunk(route, Number(request.headers()['upload-offset']));
  });
}

/** Answers as the server does when it refuses a request. */
export function refuseRequest(route: Route, status: number, code: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return route.fulfill({ status, headers, json: { code, message: 'refused by the test' } });
}
