import type { ErrorEvent, TransactionEvent } from '@sentry/react-native';

type CrashEvent = ErrorEvent | TransactionEvent;

/** Paths such as `/head-injury` and `/records/painReports` are health data, so only these words survive. */
const ALLOWED_PATH_SEGMENTS = [
  'account',
  'auth',
  'clubs',
  'entitlements',
  'media',
  'records',
  'teams',
  'versions',
];
const ALLOWED_CONTEXTS = ['os', 'runtime', 'react_native_context'];
const ALLOWED_DEVICE_FIELDS = [
  'model',
  'manufacturer',
  'family',
  'arch',
  'memory_size',
  'simulator',
];
const ALLOWED_TRACE_FIELDS = ['trace_id', 'span_id', 'parent_span_id', 'op', 'origin', 'status'];

function pickFields<Value extends object>(source: Value | undefined, names: string[]): Value {
  return Object.fromEntries(
    Object.entries(source ?? {}).filter(([name]) => names.includes(name)),
  ) as Value;
}

/** Returns the API resource of `url`, such as `/records`, without its host, ids or query. */
function scrubUrl(url = ''): string {
  const [, segment = ''] = /^(?:[A-Z]+ )?(?:\w+:\/\/[^/]+)?\/([a-z]+)/.exec(url) ?? [];
  return ALLOWED_PATH_SEGMENTS.includes(segment) ? `/${segment}` : '/';
}

/** Removes every part of `event` that could hold health data, an address or typed text. */
export function scrubEvent<Event extends CrashEvent>(event: Event): Event {
  const { contexts, exception, spans, user } = event;
  return {
    ...event,
    message: undefined,
    logentry: undefined,
    extra: undefined,
    request: undefined,
    tags: undefined,
    transaction: contexts?.trace?.op,
    user: user?.id === undefined ? undefined : { id: user.id },
    breadcrumbs: undefined,
    // An error's message can quote any value. Its type and stack identify the fault.
    exception: exception && {
      values: exception.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
      })),
    },
    contexts: {
      ...pickFields(contexts, ALLOWED_CONTEXTS),
      // `view_names` lists the open screens.
      app: { ...contexts?.app, view_names: undefined },
      device: pickFields(contexts?.device, ALLOWED_DEVICE_FIELDS),
      trace: contexts?.trace && pickFields(contexts.trace, ALLOWED_TRACE_FIELDS),
    },
    spans: spans?.map((span) => ({
      ...span,
      data: {},
      description: span.op === 'http.client' ? scrubUrl(span.description) : span.op,
    })),
  };
}
