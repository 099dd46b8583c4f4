// The entry of `npm run screenshots`. It requires a running `npm run dev` with the demo data.
import path from 'node:path';

import { type Page, test } from '@playwright/test';
import { createInstance } from 'i18next';

import { signIn, signOut } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';
import { resources } from '@/translations';

import { AppPage } from '../../e2e/support/app-page';
import { API_URL } from '../../e2e/support/environment';
import logins from '../logins.json';
import { ACCESS_FLOWS } from './flows/access';
import { AUTOMATION_FLOWS } from './flows/automation';
import { DEVICE_FLOWS } from './flows/device';
import { MONITORING_FLOWS } from './flows/monitoring';
import { SITE_FLOWS } from './flows/site';
import { ZONE_FLOWS } from './flows/zone';
import { interceptApi, lengthenName } from './network';
import type { Step } from './steps';

const OUTPUT_DIRECTORY = '.local/screenshots';
const FLOWS = [
  ...SITE_FLOWS,
  ...ZONE_FLOWS,
  ...AUTOMATION_FLOWS,
  ...ACCESS_FLOWS,
  ...DEVICE_FLOWS,
  ...MONITORING_FLOWS,
];
const VARIANTS = {
  en: { colorSchemes: ['light', 'dark'], formatName: (name: string) => name },
  vi: { colorSchemes: ['light'], formatName: lengthenName },
} as const;

/** Stores a new session token for `role` in the page, and returns a client that uses it. */
async function createSession(page: Page, role: string): Promise<Client> {
  const login = logins.find((candidate) => candidate.role === role);
  if (!login) {
    throw new Error(`dev/logins.json has no login with role "${role}".`);
  }
  const client = createClient({ baseURL: API_URL, proxy: false });
  const body = { email: login.email, password: login.password };
  const { data: session } = await signIn({ client, body, throwOnError: true });
  client.setConfig({ headers: { Authorization: `Bearer ${session.token}` } });
  await page.addInitScript((token) => localStorage.setItem('session-token', token), session.token);
  return client;
}

for (const { name, role, setup = [], steps } of FLOWS) {
  test(name, async ({ page, locale }, { project }) => {
    const language = locale === 'vi-VN' ? 'vi' : 'en';
    const t = await createInstance().init({ resources, lng: language });
    const launchApp: Step = ({ app }) => app.launchApp();
    const client = role && (await createSession(page, role));
    await interceptApi(page, VARIANTS[language].formatName);

    try {
      for (const runStep of [...setup, launchApp, ...steps]) {
        await runStep({
          ...VARIANTS[language],
          page,
          app: new AppPage(page),
          translateKey: (key, values) => t(key, { replace: values }),
          outputDirectory: path.join(OUTPUT_DIRECTORY, project.name),
        });
      }
    } finally {
      // Removing the routes releases pending writes, so the app is unloaded first to cancel them.
      await page.goto('about:blank');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      if (client) {
        await signOut({ client });
      }
    }
  });
}
