const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup><exclude domain="database" path="." /></cloud-backup>
  <device-transfer><exclude domain="database" path="." /></device-transfer>
</data-extraction-rules>
`;

async function writeRulesResource(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(path.join(xmlDirectory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

function referenceRulesResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  return config;
}

/**
 * Excludes AsyncStorage's database, which holds the session token, from device-to-device
 * transfers. Since Android 12, `allowBackup: false` only stops cloud backups.
 */
module.exports = function withoutDeviceTransfer(config) {
  const configWithResource = withDangerousMod(config, ['android', writeRulesResource]);
  return withAndroidManifest(configWithResource, referenceRulesResource);
};
