import { extractSignInCode } from '../../support/smtpSink';

export function getSignInScreen(page) {
  return page.getByTestId('sign-in-screen');
}

/** Requests a link on the open sign-in screen, and returns the code of the mail that arrives. */
export async function requestSignInCode(page, smtp, email) {
  smtp.messages.length = 0;
  await getSignInScreen(page).getByLabel('E-mail address').fill(email);
  await getSignInScreen(page).getByRole('button', { name: 'Send link' }).click();
  await getSignInScreen(page).getByText('Check your e-mail').waitFor();
  return extractSignInCode(await smtp.waitForMessage(email.trim().toLowerCase(), /sign/i));
}

export async function enterSignInCode(page, code) {
  await getSignInScreen(page).getByLabel('Code', { exact: true }).fill(code);
  await getSignInScreen(page).getByRole('button', { name: 'Sign in' }).click();
}
