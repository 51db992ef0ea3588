import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../deviceServices';

/** Metadata keys. Bugsnag stores a thrown value that is not an Error as "non-error parameter". */
const REDACTED_KEYS = [
  /token|authorization|password|email|key$/i,
  /^(lat|lon|latitude|longitude|coords|points)$/i,
  'non-error parameter',
];

const SENSITIVE_TEXT_PATTERNS = [
  /eyJ[\w-]*\.[\w-]+\.[\w-]+/g, // a JSON web token
  /(?<=https?:\/\/\S+?)[?#]\S+/g, // a URL's query or fragment, which can hold a follow key
  /[^\s@]+@[^\s@]+\.\w+/g, // an e-mail address
  /-?\d{1,3}\.\d+/g, // a coordinate
];

function redactText(text: string): string {
  return SENSITIVE_TEXT_PATTERNS.reduce(
    (redacted, pattern) => redacted.replace(pattern, '[REDACTED]'),
    text,
  );
}

/** Bugsnag queues reports while it is unreachable. Without `apiKey` nothing is reported. */
export function createCrashReporter(apiKey: string | null): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    logger: null,
    autoTrackSessions: false,
    // Breadcrumbs would hold request URLs, console arguments and the Wi-Fi network's details.
    enabledBreadcrumbTypes: [],
    redactedKeys: REDACTED_KEYS,
    onError({ errors }) {
      for (const error of errors) error.errorMessage = redactText(error.errorMessage);
    },
  });

  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
