import { exportBundles, listBundleErrors, MAX_BUNDLE_SIZE_MB } from './exportBundles';

for (const bundle of await exportBundles()) {
  const { platform, format, sizeMb, sourcePaths, fontCount } = bundle;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of ${format} (limit ${MAX_BUNDLE_SIZE_MB} MB), ` +
      `${sourcePaths.length} modules, font count ${fontCount}`,
  );
  for (const error of listBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
