import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';

import { openExpoSqliteDatabase } from '@/adapters/device/expoSqliteDatabase';
import { App } from '@/App';

import { PreviewFrame } from './PreviewFrame';
import { addSampleJournal } from './sampleJournal';
import { createFakeServices, type FakeServices } from './stand-ins/createFakeServices';
import { createFakeStorage } from './stand-ins/createFakeStorage';
import { PreviewCardSharer } from './stand-ins/PreviewCardSharer';

declare global {
  interface Window {
    /** Lets the browser console and the screenshot script steer the stand-ins. */
    manam: FakeServices;
  }
}

const parameters = new URLSearchParams(window.location.search);
const services = createFakeServices(createFakeStorage(openExpoSqliteDatabase));
services.cardSharer = new PreviewCardSharer();
services.deviceLanguageCode = parameters.get('language') ?? getLocales()[0].languageCode;
services.faults.isUnavailable = parameters.has('unavailable');
const fixedTime = parameters.get('now');
if (fixedTime) services.clock.setNow(fixedTime);
if (parameters.has('sample')) void addSampleJournal(services);
window.manam = services;

function PreviewApp(): ReactElement {
  return (
    <PreviewFrame services={services}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
