// The production entry point: passes the native services to the app.
import { registerApp } from '@/registerApp';
import { getApiUrl } from '@/services/native/apiUrl';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiUrl = getApiUrl();

registerApp(apiUrl, createNativeServices(apiUrl));
