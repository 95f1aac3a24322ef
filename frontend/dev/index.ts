import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerBackgroundRefresh } from '../src/adapters/backgroundTask/registerBackgroundRefresh';
import { createAppStore } from '../src/store/createAppStore';
import { createDevActions } from './actions';
import { createDevAdapters, isBrowser } from './adapters';
import { installSettingsStandIn, installTextFieldStyles } from './browser/standIns';
import { DevApp } from './DevApp';
import { SAMPLE_RUNNERS } from './sampleRunners';

const adapters = createDevAdapters();
const store = createAppStore(adapters);
const actions = createDevActions(store, adapters);
globalThis.twelveOutDev = { actions, adapters, store, sampleRunners: SAMPLE_RUNNERS };

if (isBrowser) {
  installSettingsStandIn();
  installTextFieldStyles();
}

// The browser and Expo Go have no background tasks: there, the developer menu runs the refresh.
if (!isBrowser && !isRunningInExpoGo()) {
  registerBackgroundRefresh(actions.runBackgroundRefresh, adapters.crashReporter);
}

registerRootComponent(() => createElement(DevApp, { store, actions }));
