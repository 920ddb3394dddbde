import { expect } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility.mjs';
import { recordTraffic } from './recorders.mjs';

const PROMPT_BUTTON_LABELS = { allow: 'Allow', deny: 'Don’t allow' };

/** The `device` fixture: one simulated phone in `page`, with the app closed. */
export async function createDeviceDriver(page, previewUrl) {
  const traffic = recordTraffic(page, previewUrl);

  async function loadPage(path) {
    await page.goto(new URL(path, previewUrl).href);
    await page.waitForFunction(() => window.simulator);
  }

  function callSimulator(method, ...parameters) {
    return page.evaluate(
      ([name, values]) => window.simulator[name](...values),
      [method, parameters],
    );
  }

  const close = () => loadPage('/closed.html');
  const listNotifications = () => page.evaluate(() => window.simulator.getState().notifications);
  const permissionPrompt = page.getByRole('dialog', { name: /^Allow Kosong/ });

  await close();
  return {
    page,
    traffic,
    permissionPrompt,
    /** Launches or restarts the app. */
    open: (path = '/') => loadPage(path),
    close,
    /** Moves the clock of every device in the test forward. The server's clock is unchanged. */
    async advanceClock(durationMs) {
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
    },
    resume: () => callSimulator('resumeApp'),
    setOnline: isOnline => callSimulator('setOnline', isOnline),
    setPosition: position => callSimulator('setPosition', position),
    setPermission: (name, status) => callSimulator('setPermission', name, status),
    setCloudAvailable: isAvailable => callSimulator('setCloudAvailable', isAvailable),
    answerPrompt: answer =>
      permissionPrompt
        .getByRole('button', { name: PROMPT_BUTTON_LABELS[answer], exact: true })
        .click(),
    listNotifications,
    async pressNotification(title) {
      await expect.poll(listNotifications).toContainEqual(expect.objectContaining({ title }));
      const notification = (await listNotifications()).find(item => item.title === title);
      await callSimulator('pressNotification', notification);
    },
    async checkAccessibility() {
      expect.soft(await findAccessibilityViolations(page), 'axe violations').toEqual([]);
    },
  };
}
