// Requests to the API go past the service worker. Each one would wake it, and Chromium puts off a
// new release for as long as the old worker is being woken.
self.addEventListener('install', (event) => {
  const appFiles = new URL('*', self.registration.scope).href;
  event.addRoutes?.({ condition: { not: { urlPattern: appFiles } }, source: 'network' });
});
