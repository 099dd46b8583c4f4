// Reads the files that Django's file-based mail backend writes.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

const MESSAGE_SEPARATOR = '-'.repeat(79);
const CODE_LINE_PATTERN = /^ +(\w{4}-\w{4}-\w{4})$/m;

function findMailedCode(recipient: string): string {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  const message = fileNames
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .flatMap((content) => content.split(MESSAGE_SEPARATOR))
    .find((candidate) => candidate.includes(`To: ${recipient}`));
  return message?.match(CODE_LINE_PATTERN)?.[1] ?? '';
}

export async function waitForMailedCode(recipient: string): Promise<string> {
  await expect.poll(() => findMailedCode(recipient), `code mailed to ${recipient}`).not.toBe('');
  return findMailedCode(recipient);
}
