import type { Push, PushHandler, PushPermission } from '@/platform/Push';

import { createFakePushGateway, type DeliveredPush } from '../fakePushGateway';

/** Set this key of localStorage to `denied` to preview that state. */
const PERMISSION_STORAGE_KEY = 'pushPermission';
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; width: calc(100% - 16px); padding: 12px 16px;
  border: 0; border-radius: 18px; background: #26292b; color: white; cursor: pointer;
  font: 15px/1.4 system-ui, sans-serif; text-align: left; white-space: pre-line;`;

const messageHandlers = new Set<PushHandler>();
const openHandlers = new Set<PushHandler>();

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Stands in for the system's notification banner. */
function showBanner({ title, body, data }: DeliveredPush): void {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    openHandlers.forEach((handler) => handler(data));
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export const browserPush: Push = {
  ...createFakePushGateway((push) => {
    showBanner(push);
    messageHandlers.forEach((handler) => handler(push.data));
  }),
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_STORAGE_KEY) as PushPermission | null) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return 'granted';
  },
  onMessage: (handler) => addHandler(messageHandlers, handler),
  onOpen: (handler) => addHandler(openHandlers, handler),
  async setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) Lapful` : 'Lapful';
  },
};
