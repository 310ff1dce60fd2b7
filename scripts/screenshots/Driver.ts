import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { Locale } from '@/core/locale';
import { getI18n } from '@/i18n/i18n';

import type { FakeServices } from '../../dev/stand-ins/createFakeServices';
import { findLayoutFaults } from './findLayoutFaults';

export const WINDOW_HEIGHT = 844;
const MAX_CAPTURE_HEIGHT = 4000;
/** Longer than the slowest transition. */
const SETTLE_DELAY_MS = 500;
const FIXED_TIME = '2027-01-11T06:30';

type Role = Parameters<Page['getByRole']>[0];

export interface Variant {
  locale: Locale;
  width: number;
}

/** Uses the preview as a person would, by the translated labels of its controls, and collects the faults it sees. */
export class Driver {
  readonly faults: string[] = [];
  readonly locale: Locale;
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly variant: Variant,
    private readonly baseUrl: string,
    private readonly outputDirectory: string,
  ) {
    this.locale = variant.locale;
    this.t = getI18n(variant.locale).t;
    page.on('console', (message) => message.type() === 'error' && this.faults.push(`console error: ${message.text()}`));
    page.on('pageerror', (error) => this.faults.push(`uncaught error: ${error.message}`));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') this.faults.push(`request to ${request.url()}`);
    });
  }

  /** Loads `path` afresh. The database persists within a scenario. */
  async openPath(path: string): Promise<void> {
    const url = new URL(path, this.baseUrl);
    url.searchParams.set('language', this.locale);
    if (!url.searchParams.has('now')) url.searchParams.set('now', FIXED_TIME);
    await this.page.goto(url.href);
    await this.page.getByRole('heading').first().waitFor();
  }

  async openSampleJournal(): Promise<void> {
    await this.openPath('/journal?sample');
    await this.page.getByTestId('journal-entry').nth(6).waitFor();
  }

  findControl(name: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  pressControl(name: string, role?: Role): Promise<void> {
    return this.findControl(name, role).click();
  }

  enterText(label: string, text: string): Promise<void> {
    return this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }))
      .last()
      .fill(text);
  }

  /** Runs `configure` in the page. It is serialized, so it can use no outer variable. */
  async configureServices(configure: (services: FakeServices) => unknown): Promise<void> {
    const services = await this.page.evaluateHandle(() => window.manam);
    await this.page.evaluate(configure, services);
  }

  async captureWindow(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    const layoutFaults = await this.page.evaluate(findLayoutFaults);
    this.faults.push(...layoutFaults.map((fault) => `${name}: ${fault}`));
    await this.page.screenshot({ path: `${this.outputDirectory}/${name}.png` });
  }

  /** Makes the window tall enough for the screen's scrolling content. */
  async captureFullLength(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    const hiddenHeight = await this.page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
    const { width } = this.variant;
    await this.page.setViewportSize({ width, height: Math.min(WINDOW_HEIGHT + hiddenHeight, MAX_CAPTURE_HEIGHT) });
    await this.captureWindow(name);
    await this.page.setViewportSize({ width, height: WINDOW_HEIGHT });
  }
}
