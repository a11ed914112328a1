// Sets the maximum size of AsyncStorage's database on Android, which defaults to 6 MB.
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const withAndroidStorageLimit: ConfigPlugin<{ sizeInMegabytes: number }> = (
  config,
  { sizeInMegabytes },
) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export default withAndroidStorageLimit;
