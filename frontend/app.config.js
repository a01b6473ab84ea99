/** Stops a release build that lacks a setting, or that would send records in plain text. */
module.exports = ({ config }) => {
  if (process.env.NODE_ENV !== 'production') return config;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, but is ${apiUrl}`,
    );
  }
  if (!supportEmail?.includes('@')) {
    throw new Error(
      `EXPO_PUBLIC_SUPPORT_EMAIL must be an email address in a release build, but is ${supportEmail}`,
    );
  }
  return config;
};
