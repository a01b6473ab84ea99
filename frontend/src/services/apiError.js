import { i18n } from '@/i18n';

const CODE_BY_STATUS = {
  403: 'access_denied',
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
  502: 'network',
  503: 'unavailable',
  504: 'timeout',
};

/** A failed request. `code` is the problem's code, or `network` or `timeout` without a reply. */
export class ApiError extends Error {
  /** @param {Partial<import('./apiTypes').Problem>} problem */
  constructor({ status, code, detail, errors = [] }) {
    super(detail ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = errors;
  }

  static fromAxiosError({ code, message, response }) {
    if (!response) {
      const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
      return new ApiError({ code: isTimeout ? 'timeout' : 'network', detail: message });
    }
    // A proxy's reply, or a reply to a binary request, is not a parsed problem.
    const { status, data } = response;
    return new ApiError(
      data?.code ? data : { status, code: CODE_BY_STATUS[status] ?? 'internal', detail: message },
    );
  }

  get isConnectionFailure() {
    return this.code === 'network' || this.code === 'timeout';
  }

  get hasAccessEnded() {
    return this.status === 403 || this.status === 404;
  }
}

/** The catalogue key of the first of `codes` that has a wording. */
export function findErrorKey(...codes) {
  return codes.map((code) => `errors:${code}`).find((key) => i18n.exists(key));
}

/** Any error in the user's words. It never shows the server's `detail`. */
export function getErrorMessage(error) {
  const specificFieldCode = error.fieldErrors
    ?.map(({ code }) => code)
    .find((code) => code !== 'invalid' && code !== 'required');
  return i18n.t(
    findErrorKey(specificFieldCode, error.code, CODE_BY_STATUS[error.status], 'internal'),
  );
}
