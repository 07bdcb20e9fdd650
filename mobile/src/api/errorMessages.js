const SERVER_FAILURE = { title: 'The server had a problem', description: 'Try again in a moment.' };
const SERVER_BUSY = { title: 'The server is busy', description: 'Try again in a moment.' };
const CONNECTION_LOST = {
  title: 'The connection was lost',
  description: 'Check your connection and try again.',
};
// The app sends no such request to a server of its own version, so a retry cannot help.
const VERSION_MISMATCH = {
  title: 'The app and the server don’t match',
  description: 'Update Snipfold. If that doesn’t help, tell the person who runs the server.',
};
const BOOK_REFUSED = { ...VERSION_MISMATCH, title: 'The server couldn’t read this book' };

/** The user's words for each error `code`, from the server or from the client itself. */
export const ERROR_MESSAGES = {
  server_not_set: {
    title: 'No server is set',
    description: 'Enter your server’s address in Settings.',
  },
  insecure_server: {
    title: 'This server isn’t secure',
    description: 'Its address must start with https://.',
  },
  invalid_server_url: {
    title: 'That isn’t a server address',
    description: 'It should look like books.example.com.',
  },
  unknown_server: {
    title: 'There’s no Snipfold server at that address',
    description: 'Check it and try again.',
  },
  unreachable: {
    title: 'Can’t reach the server',
    description: 'Check your connection and try again.',
  },
  timeout: {
    title: 'The server took too long',
    description: 'Check your connection and try again.',
  },
  server_error: SERVER_FAILURE,
  internal_error: SERVER_FAILURE,
  database_unavailable: SERVER_FAILURE,
  too_many_connections: SERVER_BUSY,
  client_disconnected: CONNECTION_LOST,
  events_interrupted: CONNECTION_LOST,
  not_found: VERSION_MISMATCH,
  method_not_allowed: VERSION_MISMATCH,
  invalid_request: VERSION_MISMATCH,
  request_too_large: VERSION_MISMATCH,
  invalid_message: VERSION_MISMATCH,
  message_too_large: VERSION_MISMATCH,
  invalid_book: BOOK_REFUSED,
  invalid_page: BOOK_REFUSED,
  invalid_annotations: BOOK_REFUSED,
  font_not_found: {
    title: 'The server doesn’t have this font',
    description: 'Choose another one.',
  },
  rate_limited: { title: 'Too many tries', description: 'Wait a few minutes and try again.' },
  unauthorized: { title: 'You’ve been signed out', description: 'Sign in again to continue.' },
  invalid_email: { title: 'That email doesn’t look right', description: 'Check it and try again.' },
  invalid_code: {
    title: 'That code is wrong or has expired',
    description: 'Check it, or send a new one.',
  },
  mail_unavailable: { title: 'The email couldn’t be sent', description: 'Try again in a moment.' },
  upload_too_large: {
    title: 'This book is too large to share',
    description: 'A shared book can be up to 200 MB.',
  },
  quota_exceeded: {
    title: 'Your drive is full',
    description: 'Stop sharing another book in Settings to make room.',
  },
  upload_timeout: {
    title: 'The upload took too long',
    description: 'Try again on a faster connection.',
  },
  storage_full: {
    title: 'The server is out of space',
    description: 'Tell the person who runs it, then try again.',
  },
  not_owner: {
    title: 'Another account shared this book',
    description: 'Sign in with that account to present it.',
  },
  not_presenting: {
    title: 'Presenting has stopped',
    description: 'Another device is presenting this book now.',
  },
  passcode_changed: {
    title: 'The passcode has changed',
    description: 'Tap Present to start again.',
  },
  page_not_found: {
    title: 'This page isn’t in the shared book',
    description: 'Update the shared book, then present again.',
  },
  share_not_found: {
    title: 'This link no longer works',
    description: 'The book isn’t shared any more.',
  },
  passcode_required: {
    title: 'This book has a passcode',
    description: 'Ask the person who shared it.',
  },
  invalid_passcode: { title: 'That passcode is wrong', description: 'Check it and try again.' },
  image_too_large: {
    title: 'This photo is too large',
    description: 'It can be up to 25 MB and 50 megapixels.',
  },
  unsupported_image: {
    title: 'This kind of image isn’t supported',
    description: 'Use a JPEG or PNG photo.',
  },
  invalid_image: { title: 'This photo couldn’t be read', description: 'The file may be damaged.' },
  no_subject: {
    title: 'No subject found',
    description: 'Try another photo, or erase the background by hand.',
  },
  removal_unavailable: {
    title: 'Background removal isn’t available',
    description: 'Try again later, or erase the background by hand.',
  },
  removal_timeout: {
    title: 'Background removal took too long',
    description: 'Try again in a moment.',
  },
  queue_full: SERVER_BUSY,
};
