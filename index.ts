import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from './App';
import {phoneServices} from './src/services/phone';

registerRootComponent(() => createElement(App, {services: phoneServices}));
