interface Request {
  token?: string;
  /** A string is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls a route written like `PUT /sync`. */
export async function call(
  url: string,
  route: string,
  { token, body, headers }: Request = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: JSON.parse(text || 'null'),
  };
}

/** The part of a reply that a refusal is matched on. */
export const refusal = (status: number, code: string, message?: unknown) => ({
  status,
  body: { error: message ? { code, message } : { code } },
});
