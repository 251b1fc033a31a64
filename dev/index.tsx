import '@expo/metro-runtime';
import { DEV_API_PATHS, fetchDevApi, type DevConfig } from './devApi';
import { startApp } from './startApp';

async function startPage(): Promise<void> {
  const devConfig: DevConfig = await (await fetchDevApi(DEV_API_PATHS.config)).json();
  startApp(devConfig);
}

void startPage();
