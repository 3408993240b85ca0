// Runs the WebAuthn ceremony described by the form, then posts the credential to the server.
// Binary fields are converted here because Safari before 18.4 lacks WebAuthn's JSON methods.

const ERROR_MESSAGES = {
  InvalidStateError: 'This phone already has a passkey for your account.',
  NotAllowedError: 'That was cancelled or took too long. Try again, or go back to the app.',
};
const DEFAULT_ERROR_MESSAGE = 'Passkeys aren’t working in this browser. Use an email code instead.';

const form = document.getElementById('passkey-form');
const submitButton = form.querySelector('button');
const errorText = document.getElementById('passkey-error');

function decodeBase64Url(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function serializeCredential(credential, binaryFields) {
  const response = Object.fromEntries(
    binaryFields.map((field) => [field, encodeBase64Url(credential.response[field])]),
  );
  return JSON.stringify({ id: credential.id, rawId: credential.id, type: credential.type, response });
}

async function createCredential(options) {
  const credential = await navigator.credentials.create({
    publicKey: {
      ...options,
      challenge: decodeBase64Url(options.challenge),
      user: { ...options.user, id: decodeBase64Url(options.user.id) },
      excludeCredentials: options.excludeCredentials.map((excluded) => ({
        ...excluded,
        id: decodeBase64Url(excluded.id),
      })),
    },
  });
  return serializeCredential(credential, ['clientDataJSON', 'attestationObject']);
}

async function getAssertion(options) {
  const credential = await navigator.credentials.get({
    publicKey: { ...options, challenge: decodeBase64Url(options.challenge) },
  });
  return serializeCredential(credential, [
    'clientDataJSON',
    'authenticatorData',
    'signature',
    'userHandle',
  ]);
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  submitButton.disabled = true;
  errorText.hidden = true;
  const runCeremony = form.dataset.ceremony === 'registration' ? createCredential : getAssertion;
  try {
    form.elements.credential.value = await runCeremony(JSON.parse(form.dataset.options));
    form.submit();
  } catch (error) {
    errorText.textContent = ERROR_MESSAGES[error.name] ?? DEFAULT_ERROR_MESSAGE;
    errorText.hidden = false;
    submitButton.disabled = false;
  }
});
