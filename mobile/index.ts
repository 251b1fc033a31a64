import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { parseBuildConfig } from './device/buildConfig';
import { createDevicePorts } from './device/devicePorts';
import { createUnconfiguredApp } from './device/UnconfiguredApp';
import { createApp } from './src/createApp';

const result = parseBuildConfig(Constants.expoConfig?.extra);

registerRootComponent(
  'buildConfig' in result
    ? createApp(createDevicePorts(result.buildConfig))
    : createUnconfiguredApp(result.invalidSettingNames),
);
