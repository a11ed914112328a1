// Reads the mails that the test server has printed.
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

function findResetCode(recipient: string): string | undefined {
  // The text after the last line break can be a partly written line.
  const lines = readFileSync(process.env.MAIL_LOG_PATH!, 'utf8').split('\n').slice(0, -1);
  const mails = lines.map((line) => JSON.parse(line).mail);
  return mails.findLast((mail) => mail?.recipient === recipient)?.body.match(/\d{8}/)[0];
}

export async function waitForResetCode(recipient: string) {
  await expect.poll(() => findResetCode(recipient)).toBeDefined();
  return findResetCode(recipient)!;
}
