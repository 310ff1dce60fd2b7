// Drives the dev entry through every screen and state, into screenshots/<locale>-<width>/.
// Usage: npm run screenshots -- [--variant tr-320] [--scenario captureSettings]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { LOCALES } from '@/core/locale';

import { dreamScenarios } from './screenshots/dreamScenarios';
import { Driver, WINDOW_HEIGHT, type Variant } from './screenshots/Driver';
import { istikharaScenarios } from './screenshots/istikharaScenarios';
import { journalScenarios } from './screenshots/journalScenarios';
import { settingsScenarios } from './screenshots/settingsScenarios';
import { startPreviewServer } from './screenshots/startPreviewServer';
import { launchBrowser } from './support/launchBrowser';

const SCENARIOS = [...dreamScenarios, ...istikharaScenarios, ...journalScenarios, ...settingsScenarios];
const VARIANTS: Variant[] = [
  ...LOCALES.map((locale) => ({ locale, width: 390 })),
  { locale: 'tr', width: 320 },
  { locale: 'ar', width: 320 },
];
/** The first load waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 60_000;
const MAX_WORKER_COUNT = 3;

interface Job {
  variant: Variant;
  scenario(driver: Driver): Promise<void>;
}

function getVariantName({ locale, width }: Variant): string {
  return `${locale}-${width}`;
}

/** Runs `scenario` on an empty database, and returns its faults. */
async function runJob(browser: Browser, baseUrl: string, { variant, scenario }: Job): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: variant.width, height: WINDOW_HEIGHT },
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const driver = new Driver(page, variant, baseUrl, `screenshots/${getVariantName(variant)}`);
  await scenario(driver).catch((error: unknown) => driver.faults.push(String(error)));
  await page.close();
  return driver.faults;
}

async function takeScreenshots(): Promise<void> {
  const { values: options } = parseArgs({ options: { variant: { type: 'string' }, scenario: { type: 'string' } } });
  const variants = VARIANTS.filter((variant) => !options.variant || getVariantName(variant) === options.variant);
  const scenarios = SCENARIOS.filter((scenario) => !options.scenario || scenario.name === options.scenario);
  const jobs = variants.flatMap((variant) => scenarios.map((scenario) => ({ variant, scenario })));
  if (jobs.length === 0) throw new Error(`No scenario matches the options ${JSON.stringify(options)}`);

  const browser = await launchBrowser();
  const server = await startPreviewServer();

  async function runQueuedJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const faults = await runJob(browser, server.url, job);
      console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${getVariantName(job.variant)} ${job.scenario.name}`);
      for (const fault of new Set(faults)) console.log(`     ${fault}`);
      if (faults.length > 0) process.exitCode = 1;
    }
  }

  try {
    await Promise.all(Array.from({ length: Math.min(availableParallelism(), MAX_WORKER_COUNT) }, runQueuedJobs));
  } finally {
    server.stop();
    await browser.close();
  }
}

void takeScreenshots();
