const { once } = require('node:events');
const fs = require('node:fs/promises');
const path = require('node:path');
const { buffer: readStream } = require('node:stream/consumers');
const { callbackify } = require('node:util');

const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const HOST = '127.0.0.1';

/** The end of the file name of each message to `recipient`; a timestamp precedes it. */
function getMessageSuffix(recipient) {
  return `-${encodeURIComponent(recipient.toLowerCase())}.eml`;
}

async function parseSignInCode(rawMessage) {
  const { subject } = await simpleParser(rawMessage);
  return subject.match(/\b\d{6}\b/)?.[0];
}

/**
 * Starts an SMTP server on a free port. It stores each message in `mailDirectory` and delivers none.
 *
 * @param {string} mailDirectory
 * @param {(recipient: string, code: string) => void} [onSignInCode]
 * @returns {Promise<{ environment: object, stop: () => Promise<void> }>} `environment` points the
 *   API at the sink.
 */
async function startMailSink(mailDirectory, onSignInCode) {
  async function storeMessage(stream, session) {
    const rawMessage = await readStream(stream);
    const recipient = session.envelope.rcptTo[0].address;
    const messagePath = path.join(mailDirectory, `${Date.now()}${getMessageSuffix(recipient)}`);
    // Renamed when complete, so that a reader never sees part of a message.
    await fs.writeFile(`${messagePath}.tmp`, rawMessage);
    await fs.rename(`${messagePath}.tmp`, messagePath);
    onSignInCode?.(recipient, await parseSignInCode(rawMessage));
  }

  await fs.mkdir(mailDirectory, { recursive: true });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(storeMessage),
  });
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');

  return {
    environment: {
      MAIL_FROM: 'Snipfold <no-reply@example.com>',
      SMTP_HOST: HOST,
      SMTP_PORT: String(listener.address().port),
      SMTP_SECURITY: 'none',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { getMessageSuffix, parseSignInCode, startMailSink };
