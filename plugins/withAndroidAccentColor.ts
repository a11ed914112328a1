// Sets the accent colour of Android's date and time dialogs. The date picker's own plugin would
// also force a light theme on them.
import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
