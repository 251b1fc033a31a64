import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { APP_PATH, DEV_API_PATHS, fetchDevApi, type DevConfig, type SampleFile } from './devApi';
import { DevPage } from './panel/DevPage';
import { startApp } from './startApp';

async function startDevPage({ terminalAddress }: DevConfig): Promise<void> {
  const samples: SampleFile[] = await (await fetchDevApi(DEV_API_PATHS.samples)).json();
  registerRootComponent(() => <DevPage terminalAddress={terminalAddress} samples={samples} />);
}

void fetchDevApi(DEV_API_PATHS.config)
  .then((response) => response.json())
  .then(location.pathname === APP_PATH ? startApp : startDevPage);
