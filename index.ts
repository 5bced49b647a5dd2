import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createExpoServices } from './src/services/expo/createExpoServices';

const services = createExpoServices();

registerRootComponent(() => createElement(App, { services }));
