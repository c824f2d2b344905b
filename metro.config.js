const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite');

// A Python environment and training data hold more files than the whole app.
config.resolver.blockList.push(/[\\/]training[\\/](\.venv|work)[\\/]/);

// Metro inlines these settings but leaves them out of its cache's key.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// Nothing in src/ names a stand-in, so only this setting can bring one into a bundle.
if (process.env.PAYMENT_STAND_IN) {
  const standIn = path.join(__dirname, 'test/payments', process.env.PAYMENT_STAND_IN);
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name === '@/features/premium/payments' ? standIn : name,
      platform,
    );
}

module.exports = config;
