const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB would fill with a few years of ticks.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: '100' }] };
  });
