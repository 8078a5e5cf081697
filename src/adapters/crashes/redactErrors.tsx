import type { ComponentType } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

// React Native turns a fatal error into a native crash, and Crashlytics uploads its message. A
// message can hold coordinates or user text, so only the stack frames may get that far.

const REDACTED_MESSAGE = 'uncaught_error';
const HERMES_FRAME_PATTERN = /^ {4}at .+ \((native|address at .+:\d+:\d+)\)$/;

function redactError(error: unknown): Error {
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  const frames = stack.split('\n').filter((line) => HERMES_FRAME_PATTERN.test(line));
  const redactedError = new Error(REDACTED_MESSAGE);
  redactedError.stack = [`Error: ${REDACTED_MESSAGE}`, ...frames].join('\n');
  return redactedError;
}

function throwRedactedError({ error }: FallbackProps): never {
  throw redactError(error);
}

/** Covers errors in timers, event handlers and native callbacks. */
export function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

/** Covers render errors outside the app's own boundary. React bypasses the global handler. */
export function redactRenderErrors(Root: ComponentType): ComponentType {
  return function RedactedRoot() {
    return (
      <ErrorBoundary fallbackRender={throwRedactedError}>
        <Root />
      </ErrorBoundary>
    );
  };
}
