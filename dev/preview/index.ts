// The browser preview's entry point: passes stand-ins for the phone's services to the app.
import { Appearance } from 'react-native';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './createPreviewServices';

// react-native-web lacks this method, and a browser has no system views for it to affect.
Appearance.setColorScheme = () => {};

// The browser tests store the address of the server that they started.
const apiUrl = localStorage.getItem('apiUrl') ?? `http://${window.location.hostname}:8000`;

registerApp(apiUrl, createPreviewServices());
