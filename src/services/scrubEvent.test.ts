import type { ErrorEvent, TransactionEvent } from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

const PRIVATE_TEXT = 'sam@example.com has a headache';
const STACK_TRACE = { frames: [{ filename: 'app:///index.bundle', lineno: 12 }] };

function createErrorEvent(overrides: Partial<ErrorEvent> = {}): ErrorEvent {
  return { type: undefined, ...overrides };
}

function createTransaction(description: string, op: string): TransactionEvent {
  const span = {
    span_id: '1',
    trace_id: '1',
    start_timestamp: 0,
    op,
    description,
    data: { url: description },
  };
  return { type: 'transaction', spans: [span] };
}

it.each<[string, Partial<ErrorEvent>]>([
  ['message', { message: PRIVATE_TEXT }],
  ['exception message', { exception: { values: [{ type: 'Error', value: PRIVATE_TEXT }] } }],
  [
    'mechanism data',
    { exception: { values: [{ mechanism: { type: 'generic', data: { detail: PRIVATE_TEXT } } }] } },
  ],
  ['breadcrumbs', { breadcrumbs: [{ category: 'console', message: PRIVATE_TEXT }] }],
  ['request', { request: { url: `https://example.com/verify?email=${PRIVATE_TEXT}` } }],
  ['extra data', { extra: { body: PRIVATE_TEXT } }],
  ['tags', { tags: { route: PRIVATE_TEXT } }],
  ['transaction name', { transaction: PRIVATE_TEXT }],
  ['custom context', { contexts: { AxiosError: { body: PRIVATE_TEXT } } }],
  ['device name', { contexts: { device: { name: PRIVATE_TEXT } } }],
  ['open screens', { contexts: { app: { view_names: [PRIVATE_TEXT] } } }],
  [
    'trace data',
    { contexts: { trace: { span_id: '1', trace_id: '1', data: { route: PRIVATE_TEXT } } } },
  ],
])('removes private text from the %s', (_name, overrides) => {
  const event = scrubEvent(createErrorEvent(overrides));

  expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
});

it("keeps an exception's type and stack trace", () => {
  const event = scrubEvent(
    createErrorEvent({
      exception: { values: [{ type: 'TypeError', value: PRIVATE_TEXT, stacktrace: STACK_TRACE }] },
    }),
  );

  expect(event.exception?.values).toEqual([{ type: 'TypeError', stacktrace: STACK_TRACE }]);
});

it("keeps only the user's id", () => {
  const event = scrubEvent(
    createErrorEvent({ user: { id: 'hash', email: 'sam@example.com', ip_address: '192.0.2.1' } }),
  );

  expect(event.user).toEqual({ id: 'hash' });
});

it.each([
  ['PUT https://api.example.com/records/headInjuryEvents', '/records'],
  ['GET https://api.example.com/clubs?name=Riverside', '/clubs'],
  ['POST https://api.example.com/parent/request', '/'],
])('reduces the span "%s" to "%s"', (description, expected) => {
  const event = scrubEvent(createTransaction(description, 'http.client'));

  expect(event.spans).toEqual([expect.objectContaining({ description: expected, data: {} })]);
});

it('replaces the screen name of a navigation span with its operation', () => {
  const event = scrubEvent(createTransaction('head-injury/report', 'navigation'));

  expect(event.spans?.[0]?.description).toBe('navigation');
});
