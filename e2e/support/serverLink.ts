import type { Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './environment';

/**
 * Cuts one phone off from the API while the app itself still loads, so that a test can restart it
 * offline. Pass `install` to `openApp` as `prepare`.
 */
export function createServerLink() {
  let isConnected = true;
  const openSockets: WebSocketRoute[] = [];

  return {
    async install(page: Page) {
      await page.route(`${API_URL}/**`, (route) =>
        isConnected ? route.fallback() : route.abort(),
      );
      await page.routeWebSocket(/socket\.io/, (socket) => {
        if (!isConnected) return socket.close();
        openSockets.push(socket, socket.connectToServer());
      });
    },
    async disconnect() {
      isConnected = false;
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    },
    reconnect() {
      isConnected = true;
    },
  };
}
