const { randomInt, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { expect } = require('@playwright/test');

const { getMessageSuffix, parseSignInCode } = require('../../dev/mailSink');

const MAIL_TIMEOUT_MS = 15_000;

/** Code requests are rate-limited per email address, so each test takes its own. */
function createEmailAddress() {
  return `creator-${randomUUID().slice(0, 8)}@example.com`;
}

/** They are also limited per client address, which uvicorn accepts from a proxy on the loopback. */
function createClientAddress() {
  return `192.0.2.${randomInt(1, 255)}`;
}

/** Waits for the oldest unread message to `email`, deletes it, and returns its code. */
async function readSignInCode({ mailDirectory }, email) {
  const findFileName = () =>
    fs
      .readdirSync(mailDirectory)
      .sort()
      .find((fileName) => fileName.endsWith(getMessageSuffix(email)));
  await expect
    .poll(findFileName, { message: `No mail for email=${email}`, timeout: MAIL_TIMEOUT_MS })
    .toBeDefined();

  const messagePath = path.join(mailDirectory, findFileName());
  const rawMessage = fs.readFileSync(messagePath);
  fs.rmSync(messagePath);
  return parseSignInCode(rawMessage);
}

async function postJson(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': createClientAddress() },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} failed with status=${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Signs in through the API and returns the bearer token. */
async function createSessionToken(services, email = createEmailAddress()) {
  await postJson(`${services.apiUrl}/auth/request`, { email });
  const code = await readSignInCode(services, email);
  const response = await postJson(`${services.apiUrl}/auth/verify`, { email, code });
  return (await response.json()).token;
}

module.exports = { createEmailAddress, createSessionToken, readSignInCode };
