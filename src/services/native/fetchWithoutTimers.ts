/**
 * React Native's `fetch` delivers its reply through `setTimeout`, and Android
 * stops timers while the app is behind another, so a background check would
 * never hear back. This covers what `callBackend` uses, with no timer.
 */
export async function fetchWithoutTimers(
  url: string,
  { method = 'GET', headers, body, signal }: RequestInit = {},
): Promise<Response> {
  const request = new XMLHttpRequest();
  request.open(method, url);
  new Headers(headers).forEach((value: string, name: string) =>
    request.setRequestHeader(name, value),
  );
  signal?.addEventListener('abort', () => request.abort());

  await new Promise((resolve, reject) => {
    const fail = () => reject(new TypeError('Network request failed'));
    request.onload = resolve;
    request.onerror = request.onabort = request.ontimeout = fail;
    request.send(body);
  });
  return new Response(request.responseText, { status: request.status });
}
