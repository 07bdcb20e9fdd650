class ApiError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status < 500) return new ApiError(422, 'invalid_request', error.message);
  console.error(error);
  return new ApiError(500, 'internal_error', 'Internal error');
}

/** Express recognizes an error handler by its four parameters. */
function sendError(error, request, response, _next) {
  const { status, code, message } = convertToApiError(error);
  response.status(status).json({ code, detail: message });
}

module.exports = { ApiError, sendError };
