const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/** Terminals speak plain HTTP, which both platforms refuse in a release build by default. */
module.exports = function withLocalHttp(config) {
  const iosConfig = withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsLocalNetworking: true };
    return mod;
  });
  // Android cannot allow an address range, so the terminal call layer enforces private addresses.
  return withAndroidManifest(iosConfig, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    attributes['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
};
