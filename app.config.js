// scripts/support/webBuild.js sets WEB_BASE_URL, so that dist/ works from any folder of a server.
export default ({ config }) => ({
    ...config,
    experiments: { baseUrl: process.env.WEB_BASE_URL },
});
